import { findOccurrence, questionEdit, rideEdit, scheduleEdit, visitNotesEdit } from '@tendfold/core/calendar'
import type { Details, Occurrence, Timing } from '@tendfold/core/calendar'
import type { Repeat } from '@tendfold/core/repeats'
import { weekdayOf } from '@tendfold/core/time'
import type { Edit } from '@tendfold/core/vault'
import type { ContactIds } from './directory'
import { add, type Household } from './household'

type Booking = Pick<Details, 'title'> &
  Partial<Pick<Details, 'location' | 'contactId' | 'notes' | 'reminderMinutes' | 'needsRide' | 'routine'>> &
  Pick<Timing, 'day' | 'time' | 'endTime'> & { extraDays?: number; repeat?: Repeat }

export function book(
  home: Household,
  { day, time, endTime, extraDays = 0, repeat, ...given }: Booking
): Promise<string> {
  const timing = { day, time, endTime, extraDays, timeZone: home.timeZone }
  const details = { location: '', contactId: null, notes: '', reminderMinutes: [60], needsRide: false, ...given }
  return add(home, 'calendar', 'appointment', { salt: home.vault.newId(), parts: [{ timing, repeat, details }] })
}

/** Writes on the appointment's occurrence that is `offset` days from today. */
async function note(home: Household, id: string, offset: number, edits: (visit: Occurrence) => Edit[]): Promise<void> {
  const sectionId = home.sectionId('calendar')
  const content = home.vault.store.getState().contents[sectionId]
  const visit = content && findOccurrence(content, id, home.day(offset))
  if (!visit) throw new Error(`The sample has no such appointment on ${home.day(offset)}`)
  await home.vault.save(sectionId, edits(visit))
}

function question({ vault, now }: Household, visit: Occurrence, text: string): Edit {
  return questionEdit(visit, { id: vault.newId(), text, now })
}

async function bookPast(home: Household, contacts: ContactIds): Promise<void> {
  const stay = await book(home, {
    title: 'Hospital stay',
    day: home.day(-40),
    extraDays: 3,
    location: 'Harbor General, 4 East',
  })
  await note(home, stay, -40, (visit) => [
    visitNotesEdit(
      visit,
      'Admitted after a fall at home. Nothing broken. Sent home with a walker and referrals for therapy and rehab.'
    ),
  ])
  const checkUp = await book(home, {
    title: 'Annual check-up',
    day: home.day(-18),
    time: '11:00',
    contactId: contacts.familyDoctor,
    location: '18 Elm Street',
  })
  await note(home, checkUp, -18, (visit) => [
    rideEdit(visit, { name: 'Sam' }),
    visitNotesEdit(visit, 'Blood pressure 148/86. Keep a morning diary for the cardiologist. Flu shot given.'),
  ])
}

async function bookSeries(home: Household, contacts: ContactIds): Promise<void> {
  const therapy = await book(home, {
    title: 'Physical therapy',
    day: home.day(-24),
    time: '10:00',
    endTime: '10:45',
    repeat: { rule: 'FREQ=WEEKLY', ending: { type: 'until', day: home.day(81) } },
    contactId: contacts.therapist,
    location: 'Lakeside Rehab, 41 Shore Road, Suite 210',
    needsRide: true,
  })
  await note(home, therapy, -3, (visit) => [
    rideEdit(visit, { name: 'Anna' }),
    visitNotesEdit(visit, 'Steadier on the stairs. Ten heel raises at the counter, twice a day.'),
  ])
  await note(home, therapy, 4, (visit) => [question(home, visit, 'Is the walker the right height?')])
  await note(home, therapy, 18, (visit) => [scheduleEdit(visit, { status: 'skipped' })])

  const mondayOfLastWeek = -7 - ((weekdayOf(home.day(0)) + 6) % 7)
  await book(home, {
    title: 'Cardiac rehab',
    day: home.day(mondayOfLastWeek),
    time: '12:30',
    endTime: '13:30',
    repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR', ending: { type: 'count', count: 36 } },
    location: 'Harbor General',
  })
}

export async function fillCalendar(home: Household, contacts: ContactIds): Promise<void> {
  await bookPast(home, contacts)
  await bookSeries(home, contacts)
  const cardiology = await book(home, {
    title: 'Cardiology follow-up',
    day: home.day(1),
    time: '14:30',
    endTime: '15:15',
    contactId: contacts.cardiologist,
    location: 'Harbor Cardiology, 200 Harbor Avenue, Suite 4',
    notes: 'Bring the blood pressure diary.',
    reminderMinutes: [1440, 60],
    needsRide: true,
  })
  await note(home, cardiology, 1, (visit) => [
    rideEdit(visit, { name: 'Anna' }),
    question(home, visit, 'Could the lisinopril be causing her cough?'),
    question(home, visit, 'Is it safe for her to fly this spring?'),
  ])
  const fitting = await book(home, { title: 'Hearing aid fitting', day: home.day(4), time: '15:00' })
  await note(home, fitting, 4, (visit) => [rideEdit(visit, { name: 'Sam' })])
}
