import {
  changedGroups,
  changeDose,
  firstCourse,
  periodsOf,
  removePeriod,
  resumeCourse,
  setTimes,
  stopCourse,
} from '@tendfold/core/items'
import { expect, it } from 'vitest'
import { describeNews, summarizeNews } from '../newsWords'

const timeZone = 'America/New_York'
/** A Friday. */
const now = Date.parse('2027-01-08T09:00:00-05:00')
const reader = {
  viewpoint: { now, relativeName: 'Ruth', relativeZone: timeZone, phoneZone: timeZone },
  directory: undefined,
}
const by = { accountId: 'maria', name: 'Maria' }

const record = (type, data) => ({ id: type, type, data })
const added = (after, item = after) => ({ type: 'added', by, at: now, item, before: null, after, alsoBy: [] })
const deleted = (before, item = before) => ({ type: 'deleted', by, at: now, item, before, after: null })

function changed(before, patch, parent?) {
  const after = { ...before, data: { ...before.data, ...patch } }
  return { type: 'changed', by, at: now, item: parent ?? after, before, after, groups: changedGroups(before, after) }
}

function told(line, content?) {
  const { title, details } = describeNews(line, { ...reader, content }, 'Calendar')
  return [title, ...details].filter(Boolean).join(' | ').replace(/\s/g, ' ')
}

const medication = record('medication', { name: 'Furosemide', ...firstCourse({ dose: '40 mg' }) })
const raise = changeDose(medication.data, { dose: '60 mg', from: '2027-01-09' })
const raised = record('medication', { ...medication.data, ...raise })
const stop = stopCourse(medication.data, 'stop', { applies: 'atOnce', day: '2027-01-08', reason: 'Dizzy' })
const stopped = record('medication', { ...medication.data, ...stop })
const account = record('account', { institution: 'Harbor Bank', accountNumber: '4471', password: 'lilac' })
const task = record('task', { title: 'Groceries', status: 'open' })
const timing = { day: '2027-01-14', time: '10:30', extraDays: 0, timeZone }
const details = { title: 'Cardiology', location: '', contactId: null, notes: '', reminderMinutes: [], needsRide: false }
const oneOff = record('appointment', { salt: 's', parts: [{ timing, details }] })
const weekly = { timing, details, repeat: { rule: 'FREQ=WEEKLY;BYDAY=TH' } }
const series = record('appointment', { salt: 's', parts: [weekly] })
const ofVisit = (type, data) => record(type, { originalDate: '2027-01-21', ...data })
const split = [
  { ...weekly, repeat: { ...weekly.repeat, ending: { type: 'until', day: '2027-01-27' } } },
  { ...weekly, timing: { ...timing, day: '2027-01-28', time: '09:00' } },
]
const LONG_NOTE = 'Take it with a full glass of water. '.repeat(4)

it.each([
  [changed(medication, raise), 'Furosemide: 40 mg → 60 mg | From tomorrow'],
  [changed(raised, removePeriod(raised.data, periodsOf(raised.data)[1].id)), 'Furosemide: 60 mg removed'],
  [
    changed(medication, setTimes(medication.data, { at: { morning: {}, evening: {} } }, { from: '2027-01-08' })),
    'Furosemide: times set | Morning and evening',
  ],
  [
    changed(stopped, resumeCourse(stopped.data, { from: '2027-01-20', fromTime: 'noon' })),
    'Furosemide: resumed | From January 20 (noon)',
  ],
  [changed(medication, stop), 'Furosemide: stopped | Stopped today · Dizzy'],
  [changed(medication, { notes: 'With food' }), 'Furosemide was changed | Notes: With food'],
  [added(medication), 'Furosemide 40 mg was added'],
  [deleted(medication), 'Furosemide 40 mg was deleted'],
  [changed(account, { accountNumber: '9', password: undefined }), 'Harbor Bank: new account number, password removed'],
  [added(account), 'Harbor Bank was added'],
  [changed(task, { status: 'done', doneAt: now, doneByName: 'Maria' }), 'Groceries: done'],
  [
    changed(record('contact', { name: 'Dana', emergencyContact: true }), { emergencyContact: undefined }),
    'Dana was changed | Emergency contact: Yes → No',
  ],
  [deleted(oneOff), 'Cardiology was deleted | Thursday 10:30 AM'],
  [added(record('appointment', { ...oneOff.data, firstId: 'first' })), 'Cardiology was restored | Thursday 10:30 AM'],
  [
    deleted(ofVisit('question', { text: 'Can she fly?' }), series),
    'Cardiology: question removed | Can she fly? | January 21 10:30 AM',
  ],
  [added(oneOff), 'Cardiology was added | Thursday 10:30 AM'],
  [
    changed(oneOff, { parts: [{ details, timing: { ...timing, time: '14:30' } }] }),
    'Cardiology was moved | Thursday 10:30 AM → 2:30 PM',
  ],
  [
    changed(oneOff, { parts: [{ details, timing: { ...timing, day: '2027-02-01' }, originalDate: timing.day }] }),
    'Cardiology was moved | Thursday 10:30 AM → February 1 10:30 AM',
  ],
  [
    changed(oneOff, { parts: [{ timing, details: { ...details, location: 'Suite 4' } }] }),
    'Cardiology was changed | Thursday 10:30 AM | Place: Suite 4',
  ],
  [
    changed(series, { parts: split }),
    'Cardiology was moved | January 28 10:30 AM → 9:00 AM | This applies to other visits in the series too',
  ],
  [added(ofVisit('scheduleChange', { status: 'cancelled' }), series), 'Cardiology was cancelled | January 21 10:30 AM'],
  [
    changed(ofVisit('ride', { driver: { name: 'Sam' } }), { driver: null }, series),
    'Cardiology: Nobody is going | January 21 10:30 AM',
  ],
  [
    changed(ofVisit('visitNotes', { text: LONG_NOTE }), { text: `${LONG_NOTE}\nNo salt.` }, series),
    'Cardiology: visit notes changed | …No salt. | January 21 10:30 AM',
  ],
  [
    added(ofVisit('question', { text: 'Can she fly?' }), series),
    'Cardiology: new question | Can she fly? | January 21 10:30 AM',
  ],
  [
    changed(record('attachment', { fileName: 'Label.jpg' }), { removed: true }, medication),
    'Furosemide: attachment removed | Label.jpg',
  ],
  [
    changed(record('attachment', { fileName: 'IMG_1.jpg' }), { fileName: 'Label.jpg' }, medication),
    'Furosemide: attachment renamed | Label.jpg',
  ],
  [{ type: 'import', by, itemIds: ['a', 'b'] }, '2 items were imported | Calendar'],
  [{ type: 'left', name: 'Ben' }, 'Ben left | Calendar'],
])('words line %#', (line, words) => expect(told(line)).toBe(words))

it('tells only of what the line’s author changed', () => {
  const merged = changed(medication, { ...raise, notes: 'With food' })
  expect(told({ ...merged, groups: ['notes'] })).toBe('Furosemide was changed | Notes: With food')
})

it('names everyone who had a hand in a new item', () => {
  expect(summarizeNews({ ...added(medication), alsoBy: [{ name: 'Sam' }] })).toBe('Maria and Sam added Furosemide')
})

it('does not say that an appointment was added when only a question was', () => {
  expect(summarizeNews(added(ofVisit('question', { text: 'Can she fly?' }), series))).toBe('Maria changed Cardiology')
})

it('gives a ride the time to which its one visit was moved', () => {
  const moved = { ...timing, day: '2027-01-21', time: '14:30' }
  const move = { ...ofVisit('scheduleChange', { status: 'scheduled', timing: moved }), parentId: series.id }
  const content = { loaded: true, entries: new Map([series, move].map((each) => [each.id, each])) }
  expect(told(added(ofVisit('ride', { driver: { name: 'Sam' } }), series), content)).toBe(
    'Cardiology: Sam is going | January 21 2:30 PM'
  )
})

const monthly = { from: '2026-11-08', repeat: { rule: 'FREQ=MONTHLY' } }
const chore = record('task', { ...task.data, dueAt: monthly })
const bill = record('bill', { payee: 'Electricity', amount: '$140', dueAt: monthly })
const turn = (data) => record('turn', { originalDate: '2027-01-08', status: 'open', ...data })
const ticked = turn({ status: 'done', doneAt: now, doneBy: by })

it.each([
  [added(ticked, chore), 'Groceries: done'],
  [added(ticked, bill), 'Electricity: paid'],
  [added(turn({ status: 'skipped' }), chore), 'Groceries: skipped'],
  [added(turn({ takenBy: { name: 'Sam' } }), chore), 'Groceries: Sam’s turn'],
  [changed(turn({ takenBy: by }), { takenBy: undefined }, chore), 'Groceries: turn given back'],
  [changed(ticked, { status: 'open', doneAt: undefined, doneBy: undefined }, bill), 'Electricity: due again'],
  [{ ...changed(turn({}), { ...ticked.data, takenBy: by }, chore), groups: ['takenBy'] }, 'Groceries: Maria’s turn'],
])('tells what one person did to one date, case %#', (line, words) => {
  expect(told(line)).toBe(`${words} | For Friday, January 8`)
})

it('says on Home that a date was paid or done, and not merely changed', () => {
  expect(summarizeNews(added(ticked, bill))).toBe('Maria marked Electricity as paid')
  expect(summarizeNews(changed(turn({}), ticked.data, chore))).toBe('Maria marked Groceries as done')
  expect(summarizeNews(changed(ticked, { takenBy: by }, bill))).toBe('Maria changed Electricity')
})

it('says who a dispute is with, and gives neither value', () => {
  const copy = record('account', { ...account.data, password: 'tulip' })
  const dispute = { type: 'dispute', by, item: account, record: account, copy, groups: ['password'] }
  expect(told(dispute)).toBe(
    'Harbor Bank has two versions | Maria and you changed the same thing. Check which is right.'
  )
  expect(summarizeNews(dispute)).toBe('Maria and you both changed Harbor Bank')
})
