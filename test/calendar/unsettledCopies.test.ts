import { findOccurrence, hasUnsettledCopy } from '@tendfold/core/calendar'
import { describeCalendar } from '@tendfold/mobile/src/components/export/describeCalendar'
import { expect, it } from 'vitest'
import { fingerprintsOfParts } from '@tendfold/core/items'
import { appointment, contentOf, item, NEW_YORK, part } from '../../packages/core/src/calendar/__tests__/content'

const originalDate = '2027-03-01'
const visit = appointment(part('2027-03-01 09:00'))

const copyOf = (kept, patch) => ({ ...item(kept.type, { ...kept.data, ...patch }, kept), isConflictCopy: true })

const isFlagged = (content, { id } = visit) => hasUnsettledCopy(content, findOccurrence(content, id)!)

function isWarnedOnPaper(content) {
  const groups = describeCalendar({ content, directory: undefined, timeZone: NEW_YORK, now: 0 })
  const lines = groups.flatMap(({ entries }) => entries).flatMap((entry) => entry.lines)
  return lines.some(({ label, value }) => label === 'Conflict copy' && value)
}

it('flags a ride only when its two versions name different people', () => {
  const ride = item('ride', { originalDate, driver: { name: 'Sam', accountId: 'sam' } }, visit)
  const against = (driver) => isFlagged(contentOf(visit, ride, copyOf(ride, { driver })))
  expect(against({ name: 'sam' })).toBe(false)
  expect([{ name: 'Anna' }, { name: 'Sam', accountId: 'other' }, null].map(against)).toEqual([true, true, true])
})

it('takes the same file imported on two phones for no conflict, in lists and on paper', () => {
  const imported = fingerprintsOfParts(visit.data.parts)
  const kept = item('appointment', { ...visit.data, imported: { ...imported, stamp: '2' } })
  const untouched = contentOf(kept, copyOf(kept, { imported: { ...imported, stamp: '1' } }))
  const edited = contentOf(kept, copyOf(kept, { parts: [part('2027-03-01 11:00')] }))
  expect([isFlagged(untouched, kept), isWarnedOnPaper(untouched)]).toEqual([false, false])
  expect([isFlagged(edited, kept), isWarnedOnPaper(edited)]).toEqual([true, true])
})

it('warns on paper when a one-off is cancelled in one version and goes ahead in the other', () => {
  const change = item('scheduleChange', { originalDate, status: 'cancelled' }, visit)
  expect(isWarnedOnPaper(contentOf(visit, change))).toBe(false)
  expect(isWarnedOnPaper(contentOf(visit, change, copyOf(change, { status: 'scheduled' })))).toBe(true)
})

it('warns on paper of a question with two wordings', () => {
  const question = item('question', { originalDate, text: 'Halve it?', asked: false, addedAt: 0 }, visit)
  expect(isWarnedOnPaper(contentOf(visit, question))).toBe(false)
  expect(isWarnedOnPaper(contentOf(visit, question, copyOf(question, { text: 'Stop it?' })))).toBe(true)
})
