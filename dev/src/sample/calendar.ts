import { draftEdits, newDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import type { ContactIds } from './directory'
import type { Household } from './household'

export async function book(
  { vault, now, timeZone, sectionId }: Household,
  fields: Partial<AppointmentDraft>
): Promise<string> {
  const draft = { ...newDraft({ newId: vault.newId, now, timeZone, defaultReminderMin: 60 }), ...fields }
  await vault.save(sectionId('calendar'), draftEdits(draft))
  return draft.id
}

export async function fillCalendar(home: Household, contacts: ContactIds): Promise<void> {
  await book(home, {
    title: 'Annual check-up',
    day: home.day(-18),
    time: '11:00',
    contactId: contacts.familyDoctor,
    location: '18 Elm Street',
  })
  await book(home, {
    title: 'Cardiology follow-up',
    day: home.day(1),
    time: '14:30',
    endTime: '15:15',
    contactId: contacts.cardiologist,
    location: 'Harbor Cardiology, 200 Harbor Avenue, Suite 4',
    notes: 'Bring the blood pressure diary.',
    reminderMinutes: [1440, 60],
  })
  await book(home, {
    title: 'Physical therapy',
    day: home.day(4),
    time: '10:00',
    endTime: '10:45',
    contactId: contacts.therapist,
    location: 'Lakeside Rehab, 41 Shore Road, Suite 210',
  })
  await book(home, { title: 'Hearing aid fitting', day: home.day(4), time: '15:00' })
}
