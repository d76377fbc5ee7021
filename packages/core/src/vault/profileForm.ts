import { sameValue } from '../items'
import type { Day } from '../time'
import type { ProfileFields } from '../state'
import type { Vault } from './vault'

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

export function profileOf({ displayName, timeZone, photo, birthDate, notes }: ProfileDraft): ProfileFields {
  return {
    displayName: displayName.trim(),
    timeZone,
    photo: photo || undefined,
    birthDate: birthDate || undefined,
    notes: notes.trim() || undefined,
  }
}

/** Saves what differs between `seen` and `profile`. Gives the function that undoes that, unless nothing changed. */
export async function editProfile(
  vault: Vault,
  profileId: string,
  seen: ProfileFields,
  profile: ProfileFields
): Promise<(() => Promise<void>) | undefined> {
  const shown = (): ProfileFields | undefined => vault.store.getState().relatives.find(({ id }) => id === profileId)
  const before = shown()
  await vault.updateProfile(profileId, profile, seen)
  const after = shown()
  return before && !sameValue(before, after) ? () => vault.updateProfile(profileId, before, after) : undefined
}
