import type { Occurrence } from '@tendfold/core/calendar'
import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Button } from '../ui'
import { useEarlierVersions } from './useEarlierVersions'

/** For the foot of an item's or a relative's page. It shows once this phone holds an earlier version. */
export function EarlierVersionsButton({ item, visit }: { item: Item; visit?: Occurrence }): ReactElement | null {
  const navigation = useAppNavigation()
  const versions = useEarlierVersions([item, ...(visit?.records ?? [])])
  if (!versions?.length) return null
  const isProfile = item.type === 'cover'
  const route = isProfile
    ? { profileId: item.id }
    : { sectionId: item.sectionId, itemId: item.id, originalDate: visit?.originalDate }
  return (
    <Button
      look="plain"
      icon="clock"
      label={t(isProfile ? 'versions.ofProfile' : 'versions.title')}
      onPress={() => navigation.navigate('EarlierVersions', route)}
    />
  )
}
