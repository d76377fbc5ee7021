import { draftOf, planRevision, recordOf, rideEdit, scheduleEdit, visitNotesEdit } from '@tendfold/core/calendar'
import { saveImport } from '@tendfold/core/ics'
import { isRepeatedImport, conflictCopiesOf } from '@tendfold/core/items'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../support/server'
import { household, openConnected, syncFully } from '../sync/household'
import { event, local } from '../../packages/core/src/ics/__tests__/files'
import { LATER, START, calendarOn, moved, openCalendar, weekly } from '../../packages/core/src/ics/__tests__/importing'
import { in2027 } from '../../packages/core/src/ics/__tests__/reading'

test('a rescheduled visit keeps all that is the family’s', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, 'LOCATION:Room 1'))
  const own = { title: 'Heart doctor', contactId: 'mehta', reminderMinutes: [120], needsRide: true }
  await ruth.edit((part) => [{ ...part, details: { ...part.details, ...own } }])
  await ruth.save(rideEdit(ruth.on('03-01'), { name: 'Dana' }), visitNotesEdit(ruth.on('03-01'), 'Ask about salt'))

  const candidate = await ruth.take(event(LATER, 'LOCATION:Room 2'))
  expect(candidate).toMatchObject({ state: 'changed', changes: ['timing', 'location'], caveats: [], isSuggested: true })
  expect(ruth.starts()).toEqual(['03-04 11:00'])
  expect(ruth.on('03-01')).toMatchObject({ details: { ...own, location: 'Room 2' }, ride: { state: 'taken' } })
  expect(recordOf(ruth.on('03-01'), 'visitNotes')?.data.text).toBe('Ask about salt')
  expect((await ruth.take(event(LATER, 'LOCATION:Room 2', 'SUMMARY:Echo'))).caveats).toEqual(['replacesOwn'])
})

test('notes that the family rewrote stay, under the file’s new ones', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, 'DESCRIPTION:Fast'))
  await ruth.take(event(START, 'DESCRIPTION:Fast for 8 hours'))
  await ruth.edit((part) => [
    { ...part, details: { ...part.details, notes: `${part.details.notes}. Bring the walker` } },
  ])
  expect((await ruth.take(event(START, 'DESCRIPTION:Use door B'))).caveats).toEqual(['notesJoined'])
  expect(ruth.on('03-01').details.notes).toBe('Use door B\n\nFast for 8 hours. Bring the walker')
})

test('the file’s skips and moves come and go, and the family’s stay', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, weekly(4), local('EXDATE', '20270301T0900')), moved('20270308T0900', '20270309T0900'))
  await ruth.save(
    scheduleEdit(ruth.on('03-15'), { status: 'skipped' }),
    scheduleEdit(ruth.on('03-22'), { timing: { ...ruth.on('03-22').timing, time: '16:00' } })
  )
  const candidate = await ruth.take(event(START, weekly(4)), moved('20270322T0900', '20270323T0900'))
  expect(candidate).toMatchObject({ changes: ['dates'], caveats: ['keptOwn'] })
  expect(ruth.starts()).toEqual(['03-01 09:00', '03-08 09:00', '03-22 16:00'])
})

test('when Mondays become Thursdays, each week keeps its driver and the family’s skip', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, weekly(2)))
  await ruth.save(scheduleEdit(ruth.on('03-01'), { status: 'skipped' }), rideEdit(ruth.on('03-08'), { name: 'Dana' }))
  await ruth.take(event(LATER, weekly(2)))
  expect([ruth.starts(), ruth.on('03-11').ride.state]).toEqual([['03-11 11:00'], 'taken'])
})

test('a longer series keeps the family’s change to “this and following”', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, weekly(2)))
  const once = { rule: 'FREQ=WEEKLY', ending: { type: 'count', count: 1 } } as const
  await ruth.edit((part) => [
    { ...part, repeat: once },
    { ...part, repeat: once, timing: { ...part.timing, day: '2027-03-08', time: '15:00' } },
  ])
  await ruth.take(event(START, weekly(3)))
  expect(ruth.starts()).toEqual(['03-01 09:00', '03-08 15:00', '03-15 15:00'])
})

test('a file with one date of a series changes only that date, whichever comes first', async () => {
  const ruth = await openCalendar()
  const second = moved('20270308T0900', '20270309T0900')
  await ruth.take(second)
  await ruth.save(rideEdit(ruth.on('03-08'), { name: 'Dana' }))
  await ruth.take(event(START, weekly(4)), second)
  await ruth.take(moved('20270315T0900', '20270315T1300'))
  await ruth.take('METHOD:CANCEL', event(local('RECURRENCE-ID', '20270322T0900')))
  expect(ruth.starts()).toEqual(['03-01 09:00', '03-09 09:00', '03-15 13:00'])
  expect([ruth.all().length, ruth.on('03-08').ride.state]).toEqual([1, 'taken'])
})

test('a cancellation calls off what is still to come, and a new booking brings it back', async () => {
  const ruth = await openCalendar()
  const booked = [event(START, weekly(3)), event('UID:scan', LATER)]
  await ruth.take(...booked)
  ruth.clock.now = Date.parse('2027-03-02T12:00Z')
  expect((await ruth.take('METHOD:CANCEL', event(), event('UID:scan'))).changes).toEqual(['cancelled'])
  expect(ruth.starts()).toEqual(['03-01 09:00'])
  await ruth.take(...booked)
  expect(ruth.starts()).toEqual(['03-01 09:00', '03-04 11:00', '03-08 09:00', '03-15 09:00'])
})

test.each(['UID:', 'UID:shared'])('events with "%s" are told apart by their start and title', async (uid) => {
  const ruth = await openCalendar()
  await ruth.take(event(uid, START))
  await ruth.take(event(uid, LATER), event(uid, START, 'LOCATION:Room 2'))
  await ruth.take(event(uid, LATER))
  expect(in2027(ruth.content()).map(({ details }) => details.location)).toEqual(['Room 2', ''])
})

test('what is over, older or already there under another UID is offered but not chosen', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(LATER, 'SEQUENCE:2'))
  const candidates = await ruth.preview(
    event('UID:past', 'DTSTART:20270105'),
    event(START, 'SEQUENCE:1'),
    event('UID:twin', LATER)
  )
  expect(candidates.map(({ isSuggested, caveats }) => [isSuggested, ...caveats])).toEqual([
    [false],
    [false, 'older'],
    [false, 'lookalike'],
  ])
})

test('the preview saves nothing, and an edit made while it is open is kept', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START))
  const candidates = await ruth.preview(event(LATER))
  expect(ruth.starts()).toEqual(['03-01 09:00'])
  await ruth.edit((part) => [{ ...part, details: { ...part.details, location: 'Side door' } }])
  await saveImport(ruth.vault, ruth.sectionId, candidates)
  expect([ruth.starts(), ruth.on('03-01').details.location]).toEqual([['03-04 11:00'], 'Side door'])
})

test('two devices that import one file offline end with one appointment, which can be deleted and imported again', async () => {
  const server = await startServer()
  onTestFinished(() => server.stop())
  const { phone, tablet } = await household(server.url)
  const file = event(START, weekly(2), local('EXDATE', '20270301T0900'))
  const [here, there, stranger] = [calendarOn(phone), calendarOn(tablet), await openCalendar()]
  for (const each of [here, there, stranger]) await each.take(file)
  await there.save(rideEdit(there.on('03-08'), { name: 'Dana' }))
  await syncFully(phone, tablet, phone)
  const kept = here.all()[0]!
  expect([here.starts(), here.on('03-08').ride.state]).toEqual([['03-08 09:00'], 'taken'])
  expect(conflictCopiesOf<'appointment'>(here.content(), kept).filter((copy) => !isRepeatedImport(copy, kept))).toEqual(
    []
  )
  expect(stranger.all()[0]!.id).not.toBe(kept.id)

  await here.save({ op: 'delete', item: kept })
  const replacement = await openConnected(server.url, phone)
  await syncFully(phone, replacement)
  expect((await calendarOn(replacement).take(file)).state).toBe('new')
  await syncFully(replacement, tablet)
  expect([there.starts(), there.on('03-08').ride.state]).toEqual([['03-08 09:00'], 'none'])
})

test('a file’s new time that loses to a move made by hand is kept as a conflict copy', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START, 'LOCATION:Room 1'))
  const seen = ruth.on('03-01')
  await ruth.take(event(LATER, 'LOCATION:Room 2'))
  await ruth.save(
    ...planRevision({ ...draftOf(seen), time: '08:00' }, seen, 'one', ruth.content(), ruth.clock.now).edits
  )
  expect([ruth.starts(), ruth.on('03-01').details.location]).toEqual([['03-01 08:00'], 'Room 2'])
  expect(conflictCopiesOf<'appointment'>(ruth.content(), ruth.all()[0]!)).toMatchObject([
    { data: { parts: [{ timing: { day: '2027-03-04', time: '11:00' } }] } },
  ])
})

test('Undo takes back what an import overwrote, and leaves a series that it added with its skips', async () => {
  const ruth = await openCalendar()
  await ruth.take(event(START))
  const added = event('UID:other', local('DTSTART', '20270405T0900'), weekly(2), local('EXDATE', '20270405T0900'))
  const { undo } = await saveImport(ruth.vault, ruth.sectionId, await ruth.preview(event(LATER), added))
  await ruth.save(...undo)
  expect(ruth.starts()).toEqual(['03-01 09:00', '04-12 09:00'])
})
