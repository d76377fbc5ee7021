import { summarizeFacts, summarizeMedications } from '@tendfold/core/emergency'
import { findItem, firstCourse, isReady } from '@tendfold/core/items'
import { compartmentsOn, lastGiven, undoGivingEdit } from '@tendfold/core/pillBox'
import { addDays } from '@tendfold/core/time'
import { expect, test } from 'vitest'
import { longMedicalLog, TODAY, ZONE } from '../../../../../test/support/longMedicalLog'

test('the summary and the last week of Today are whole while most of the log is still encrypted', async () => {
  const { phone, sectionId, content } = await longMedicalLog(60)
  const shown = () => [
    summarizeFacts(content()),
    summarizeMedications(content(), phone.now, ZONE),
    [0, -1, -7].map((back) => compartmentsOn(content(), addDays(TODAY, back))),
  ]
  const whole = shown()
  await (await phone.relaunch()).load(sectionId, 'firstPart')
  expect(shown()).toEqual(whole)
  expect([-7, -20].map((back) => isReady(content(), addDays(TODAY, back)))).toEqual([true, false])
  expect(content().entries.size).toBeLessThan(70)
})

test('the last dose taken as needed is known however old it is, also once it is undone', async () => {
  const { phone, sectionId, put, giving, content } = await longMedicalLog(60)
  const spray = put('medication', {
    name: 'Spray',
    ...firstCourse({ dose: '1', active: true, times: { asNeeded: {} } }),
  })
  const given = ['2026-06-01', '2026-09-01', '2026-12-01'].map((day) => giving(day, 'asNeeded', [spray]))
  given[2]!.data.notTaken = [spray.id]
  await phone.vault.save(sectionId, [spray, ...given])
  const last = () => lastGiven(content(), findItem(content(), 'medication', spray.id)!)!

  await (await phone.relaunch()).load(sectionId, 'firstPart')
  expect([last().data.day, content().loaded]).toEqual(['2026-09-01', false])
  await phone.vault.save(sectionId, [undoGivingEdit(last())])
  expect(isReady(content())).toBe(false)
  await phone.vault.load(sectionId, 'firstPart')
  expect(last().data.day).toBe('2026-06-01')
})
