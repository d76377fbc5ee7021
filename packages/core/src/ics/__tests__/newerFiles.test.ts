import { recordOf, scheduleEdit, visitNotesEdit } from '@tendfold/core/calendar'
import { previewImport } from '@tendfold/core/ics'
import { describe, expect, test } from 'vitest'
import { appointment, contentOf, part } from '../../calendar/__tests__/content'
import { bytesOf, calendar, event, local } from './files'
import { START, moved, openCalendar, weekly } from './importing'
import { in2027, options } from './reading'

const from = (start: string, ...lines: string[]) => event(local('DTSTART', `2027${start}`), ...lines)
const noonOf = (day: string) => Date.parse(`2027-${day}T17:00Z`)

test('single events at the times of a series that was entered by hand start unticked', async () => {
  const content = contentOf(
    appointment(part('2027-01-04 07:00', { title: 'Dialysis', rule: 'FREQ=WEEKLY;BYDAY=MO,WE' }))
  )
  const events = ['0301T0700', '0302T0700', '0303T0800', '0317T0700'].map((start) =>
    from(start, `UID:${start}`, 'SUMMARY:DIALYSIS')
  )
  const { candidates } = await previewImport(bytesOf(calendar(...events, from('0322T0700'))), content, options)
  expect(candidates.map(({ isSuggested, caveats }) => isSuggested || caveats.join())).toEqual([
    'lookalike',
    true,
    true,
    'lookalike',
    true,
  ])
})

describe('a newer file whose series starts at its next date', () => {
  async function openAfterThreeWeeks() {
    const ruth = await openCalendar()
    await ruth.take(event(START, weekly(5), local('EXDATE', '20270301T0900')), moved('20270308T0900', '20270309T0900'))
    ruth.clock.now = noonOf('03-15')
    return ruth
  }
  const PAST = ['03-09 09:00', '03-15 09:00']

  test('changes nothing, not even what the family edited', async () => {
    const ruth = await openAfterThreeWeeks()
    await ruth.revise('03-29', 'following', { time: '15:00' })
    expect((await ruth.take(from('0322T0900', weekly(2)))).state).toBe('same')
    await ruth.take(from('0322T0900', weekly(3)))
    expect(ruth.starts()).toEqual([...PAST, '03-22 09:00', '03-29 15:00', '04-05 15:00'])
  })

  test('gives new days and times only to what is ahead, file after file', async () => {
    const ruth = await openAfterThreeWeeks()
    expect((await ruth.take(from('0323T1000', weekly(2)))).caveats).toEqual([])
    await ruth.take(from('0323T1000', weekly(3), 'LOCATION:Annex'))
    expect(ruth.starts()).toEqual([...PAST, '03-23 10:00', '03-30 10:00', '04-06 10:00'])
    ruth.clock.now = noonOf('03-24')
    expect((await ruth.take(from('0330T1100'))).caveats).toEqual([])
    expect(ruth.starts()).toEqual([...PAST, '03-23 10:00', '03-30 11:00'])
  })

  test('puts off a series that has not begun', async () => {
    const ruth = await openCalendar()
    await ruth.take(event(START, weekly(2)))
    await ruth.take(from('0308T0900', weekly(2)))
    expect(ruth.starts()).toEqual(['03-08 09:00', '03-15 09:00'])
  })
})

describe('the UID of a past visit', () => {
  async function openAfterVisit() {
    const ruth = await openCalendar()
    await ruth.take(event(START))
    ruth.clock.now = noonOf('03-10')
    return ruth
  }

  test('with another title and date is a new appointment, which later files then change', async () => {
    const ruth = await openAfterVisit()
    await ruth.save(visitNotesEdit(ruth.on('03-01'), 'Less salt'))
    expect((await ruth.take(from('0405T1000', 'SUMMARY:Dentist'))).state).toBe('new')
    await ruth.take(from('0406T1000', 'SUMMARY:Dental cleaning'))
    expect((await ruth.take(event(START))).state).toBe('same')
    expect(ruth.starts()).toEqual(['03-01 09:00', '04-06 10:00'])
    expect(in2027(ruth.content()).map((visit) => recordOf(visit, 'visitNotes')?.data.text)).toEqual([
      'Less salt',
      undefined,
    ])
    await ruth.take('METHOD:CANCEL', event('SUMMARY:'))
    expect(ruth.starts()).toEqual(['03-01 09:00'])
  })

  test.each([from('0405T1000'), event(START, 'SUMMARY:Echo')])(
    'with only one of them is the same (%#)',
    async (file) => {
      expect((await (await openAfterVisit()).take(file)).state).toBe('changed')
    }
  )
})

describe.each(['Fast.', 'Fast for a long time. '.repeat(15).trim()])('new instructions replace the old (%#)', (old) => {
  const withNotes = (notes: string) => event(START, weekly(2), `DESCRIPTION:${notes}`)

  test.each([
    ['below', `${old}\nDoor A\nBring the walker`],
    ['above', `Bring the walker\n\n${old}\nDoor A`],
    ['between', `${old}\nBring the walker\nDoor A`],
  ])('and the line that the family added %s stays', async (_, notes) => {
    const ruth = await openCalendar()
    await ruth.take(withNotes(`${old}\\nDoor A`))
    await ruth.edit((first) => [{ ...first, details: { ...first.details, notes } }])
    await ruth.take(withNotes(`${old}\\nDoor B`))
    await ruth.take(withNotes('Eat as usual.'))
    expect(ruth.on('03-01').details.notes).toBe('Eat as usual.\n\nBring the walker')
  })

  test('also on a date that has a line of its own', async () => {
    const ruth = await openCalendar()
    await ruth.take(withNotes(old))
    await ruth.save(scheduleEdit(ruth.on('03-08'), { details: { notes: `${old}\nBring the walker` } }))
    expect((await ruth.take(withNotes('Eat as usual.'))).caveats).toEqual(['notesJoined'])
    expect(ruth.on('03-08').details.notes).toBe('Eat as usual.\n\nBring the walker')
  })
})
