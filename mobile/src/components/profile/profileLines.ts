import type { ProfileFields } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import type { ItemLine } from '../items/describe'
import { cityOf } from './zoneNames'

function linesOf(profile: ProfileFields): { name: keyof ProfileFields; label: string; words?: string }[] {
  const { displayName, photo, birthDate, timeZone, notes } = profile
  return [
    { name: 'displayName', label: t('profile.name'), words: displayName },
    { name: 'photo', label: t('profile.photo'), words: photo && t('profile.otherPhoto') },
    { name: 'birthDate', label: t('profile.birthDate'), words: birthDate && formatDay(birthDate) },
    { name: 'timeZone', label: t('timeZone.label'), words: cityOf(timeZone) },
    { name: 'notes', label: t('profile.notes'), words: notes },
  ]
}

/** What another version of a profile says, where the present one says something else. */
export function differingProfileLines(other: ProfileFields, present: ProfileFields): ItemLine[] {
  return linesOf(other)
    .filter(({ name }) => other[name] !== present[name])
    .map(({ label, words = '' }) => ({ label, value: words, secret: false }))
}
