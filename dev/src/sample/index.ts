import { firstCourse } from '@tendfold/core/items'
import type { Clock } from '@tendfold/core/device'
import { addDays, wallClockAt } from '@tendfold/core/time'
import type { ProfileFields, Vault } from '@tendfold/core/vault'
import { book, fillCalendar } from './calendar'
import { fillDirectory } from './directory'
import { fillDocumentVault } from './documents'
import { fillFinancialVault } from './financial'
import { fillGiving } from './giving'
import { add, type DrawPicture, type Household } from './household'
import { fillMedicalLog } from './medical'
import { fillFrontDesk, fillNotes } from './notes'
import { fillCareTasks } from './tasks'

/** Adds two made-up relatives, with dates around today. */
export async function loadSampleFamily(vault: Vault, clock: Clock, draw: DrawPicture): Promise<void> {
  const now = clock.now()
  const timeZone = clock.timeZone()

  async function householdOf(profile: Omit<ProfileFields, 'timeZone'>): Promise<Household> {
    const profileId = await vault.createProfile({ ...profile, timeZone })
    const sections = vault.store.getState().relatives.find(({ id }) => id === profileId)?.sections
    const today = wallClockAt(now, timeZone).day
    return {
      vault,
      now,
      timeZone,
      draw,
      sectionId: (kind) => sections?.[kind]?.id ?? '',
      day: (offset) => addDays(today, offset),
    }
  }

  const ruth = await householdOf({
    displayName: 'Ruth',
    birthDate: '1938-03-01',
    notes: 'Hears best on her left side. Mornings are her good time.',
  })
  const contacts = await fillDirectory(ruth)
  for (const fill of [fillMedicalLog, fillFinancialVault, fillCalendar, fillCareTasks, fillDocumentVault])
    await fill(ruth, contacts)
  await fillFrontDesk(ruth)
  await fillNotes(ruth)
  await fillGiving(ruth)

  const walter = await householdOf({ displayName: 'Walter', birthDate: '1941-09-17' })
  await add(walter, 'medical', 'medication', {
    name: 'Latanoprost',
    ...firstCourse({ dose: '1 drop', schedule: 'Each eye, at bedtime' }),
  })
  await book(walter, {
    title: 'Home aide',
    day: walter.day(-14),
    time: '08:00',
    endTime: '11:00',
    repeat: { rule: 'FREQ=DAILY' },
    reminderMinutes: [],
    routine: true,
  })
  await book(walter, { title: 'Eye exam', day: walter.day(6), time: '09:15', location: 'Clearview Eye Center' })
}
