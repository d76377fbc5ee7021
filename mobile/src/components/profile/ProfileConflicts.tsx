import { conflictCopiesOf, findItem } from '@tendfold/core/items'
import { editProfile, type ProfileFields, type Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useContent, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { ConflictFrame } from '../sync/ConflictFrame'
import { Row } from '../ui'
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

/** The changes to a profile that lost to an edit on another of its owner's devices. */
export function ProfileConflicts({ relative: { id, owned } }: { relative: Relative }): ReactElement[] {
  const vault = useVault()
  const content = useContent(owned ? id : undefined)
  const cover = findItem(content, 'cover', id)
  if (!cover) return []
  return conflictCopiesOf<'cover'>(content, cover).map((copy) => (
    <ConflictFrame key={copy.id} copy={copy} restore={() => editProfile(vault, id, cover.data, copy.data)} canEdit>
      {linesOf(copy.data)
        .filter(({ name }) => copy.data[name] !== cover.data[name])
        .map(({ name, label, words }) => (
          <Row key={name} overline={label} title={words || t('items.notSet')} />
        ))}
    </ConflictFrame>
  ))
}
