// What the owner does to the sample family, so that it holds every type of record and every stored field.
import { draftOf, findOccurrence, moveStart, planRevision, scheduleEdit } from '@tendfold/core/calendar'
import {
  firstCourse,
  itemDraftOf,
  itemsOfType,
  refill,
  resumeCourse,
  revisedData,
  stopCourse,
  storeDue,
} from '@tendfold/core/items'
import { clockEdit, clockTimesOf, givingEdit, takenEdit, undoGivingEdit } from '@tendfold/core/pillBox'
import { entryOn, progressEdit, takeEdit } from '@tendfold/core/schedule'
import { addDays } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import type { Device } from '../support/device'
import { sectionOn } from './sample'

/** A Wednesday. The sample's dates count from it, so its tests can name them. */
export const TODAY = '2026-06-10'

const day = (offset: number) => addDays(TODAY, offset)
const put = ({ vault }: Device, type, data) => ({ op: 'put', id: vault.newId(), type, data })

async function changeChoreAndPayBill(phone: Device) {
  const tasks = await sectionOn(phone, 'tasks')
  const chore = () => tasks.item('Fill the pill box')
  const onFridays = itemDraftOf('task', {
    ...chore().data,
    dueAt: storeDue({ day: day(2), repeat: { rule: 'FREQ=WEEKLY' } }),
  })
  await tasks.save(change(chore(), revisedData('task', chore().data, onFridays, TODAY)))
  await tasks.save(takeEdit(entryOn(tasks.dated(), chore(), day(9), phone.now), { name: 'Sam' }))

  const financial = await sectionOn(phone, 'financial')
  const billOn = (date: string) => entryOn(financial.dated(), financial.item('Electricity'), date, phone.now)
  const anna = { name: 'Anna', accountId: phone.vault.accountId }
  await financial.save(progressEdit(billOn(TODAY), 'done', phone.now, anna))
  await financial.save(progressEdit(billOn(day(30)), 'skipped', phone.now, anna))
  await financial.save(put(phone, 'bill', { payee: 'Plumber', amount: '$95', dueAt: { day: day(5) } }))
}

async function changeMedications(phone: Device) {
  const medical = await sectionOn(phone, 'medical')
  const revise = (name: string, patchOf) => medical.save(change(medical.item(name), patchOf(medical.item(name).data)))
  const stop = { day: day(-10), applies: 'atOnce', reason: 'A tooth is coming out' } as const
  await revise('Apixaban', (course) => stopCourse(course, phone.vault.newId(), stop))
  await revise('Apixaban', (course) => resumeCourse(course, { from: day(-7), fromTime: 'evening' }))
  await revise('Furosemide', () => refill(TODAY, day(9)))

  const byWeekday = [null, '1 tablet', '1 tablet', '2 tablets', '1 tablet', '1 tablet', '1 tablet']
  const weekly = { from: day(3), rule: 'FREQ=WEEKLY' }
  const medication = (name, dose, times) =>
    put(phone, 'medication', { name, ...firstCourse({ dose, times, startDate: TODAY }) })
  await medical.save(
    medication('Levothyroxine', '25 mcg', { at: { morning: { byWeekday } } }),
    medication('Alendronate', '70 mg', { at: { morning: {} }, repeat: weekly })
  )
}

async function correctGiving(phone: Device) {
  const medical = await sectionOn(phone, 'medical')
  const recordOf = (offset: number, time: string) =>
    itemsOfType(medical.content(), 'giving').find(({ data }) => data.day === day(offset) && data.time === time)!
  const morning = recordOf(-1, 'morning')
  const furosemide = morning.data.medicines.find(({ name }) => name === 'Furosemide')!
  const secondRecord = { ...recordOf(-1, 'evening').data, givenBy: { name: 'Sam' }, recordedTwice: true }
  const clockTimes = { ...clockTimesOf(medical.content()), evening: '17:30' }
  await medical.save(
    takenEdit(morning, furosemide, false),
    undoGivingEdit(recordOf(-2, 'evening')),
    givingEdit(phone.vault.newId(), secondRecord),
    await clockEdit(phone.vault, medical.id, medical.content(), clockTimes)
  )
}

/** Only a section of 100 records or more gets an index of what to decrypt first. */
async function lengthenMedicalLog(phone: Device) {
  const note = (index: number) => ({ text: 'A quiet day.', at: { day: day(-30 - index), time: '20:00' } })
  const medical = await sectionOn(phone, 'medical')
  await medical.save(...Array.from({ length: 75 }, (_, index) => put(phone, 'note', note(index))))
}

async function changeVisits(phone: Device) {
  const calendar = await sectionOn(phone, 'calendar')
  const therapyOn = (offset: number) =>
    findOccurrence(calendar.content(), calendar.item('Physical therapy').id, day(offset))!
  const move = (visit, scope, start) =>
    calendar.save(...planRevision(moveStart(draftOf(visit), start), visit, scope, calendar.content(), phone.now).edits)

  // The series moves from Sundays to Mondays, and then to Tuesdays. A change to one of the Sundays arrives late, as
  // from a phone that was offline, and that visit is then given a time of its own.
  const sunday = therapyOn(25)
  await move(therapyOn(11), 'following', { day: day(12) })
  await move(therapyOn(12), 'following', { day: day(13) })
  await calendar.save(scheduleEdit(sunday, { details: { location: 'The pool' } }))
  await move(therapyOn(27), 'one', { time: '15:00' })

  // Written out for each part, these notes would not fit in a record.
  const notes = 'Bring her walker and the blue folder. '.repeat(600)
  const parts = [40, 47, 54].map((offset) =>
    part(`${day(offset)} 09:00`, {
      title: 'Day program',
      notes,
      rule: 'FREQ=DAILY',
      ending: { type: 'count', count: 2 },
    })
  )
  await calendar.save(put(phone, 'appointment', { salt: phone.vault.newId(), parts }))
}

async function deleteAndRestore(phone: Device) {
  const documents = await sectionOn(phone, 'documents')
  await documents.save({ op: 'delete', item: documents.item('Durable power of attorney') })
  await documents.save(change(documents.item('Long-term care policy'), { expiryDate: day(8) }))
  const { undo } = await documents.save({ op: 'delete', item: documents.item('Long-term care policy') })
  await documents.save(...undo)

  const medical = await sectionOn(phone, 'medical')
  await medical.save({ op: 'delete', item: medical.item('Vitamin D3') })
}

export async function fillEveryFormat(phone: Device) {
  const steps = [
    changeChoreAndPayBill,
    changeMedications,
    correctGiving,
    lengthenMedicalLog,
    changeVisits,
    deleteAndRestore,
  ]
  for (const step of steps) await step(phone)
}
