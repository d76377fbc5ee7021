import type { Day } from '../time'
import type { ProfileFields } from '../state'

export type ProfileDraft = Required<ProfileFields>

export interface ProfileProblems {
  displayName?: 'nameMissing'
  birthDate?: 'birthDateAhead'
}

export function profileDraftOf({
  displayName,
  timeZone,
  photo = '',
  birthDate = '',
  notes = '',
}: ProfileFields): ProfileDraft {
  return { displayName, timeZone, photo, birthDate, notes }
}

export function checkProfile({ displayName, birthDate }: ProfileDraft, today: Day): ProfileProblems {
  return {
    displayName: displayName.trim() === '' ? 'nameMissing' : undefined,
    birthDate: birthDate > today ? 'birthDateAhead' : undefined,
  }
}

/** Only what the user changed since `opened` replaces `current`, which another device may have changed meanwhile. */
export function profileOf(draft: ProfileDraft, opened: ProfileDraft, current: ProfileDraft): ProfileFields {
  const pick = (name: keyof ProfileDraft): string => (draft[name] === opened[name] ? current[name] : draft[name].trim())
  return {
    displayName: pick('displayName'),
    timeZone: pick('timeZone'),
    photo: pick('photo') || undefined,
    birthDate: pick('birthDate') || undefined,
    notes: pick('notes') || undefined,
  }
}
