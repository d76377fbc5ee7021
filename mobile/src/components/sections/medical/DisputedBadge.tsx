import { isDoseDisputed, UNLOADED_CONTENT, type Item } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useVaultState } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { Badge } from '../../ui'

export function useIsDisputed(item: Item<'medication'>, day: Day): boolean {
  return useVaultState(({ contents }) => isDoseDisputed(contents[item.sectionId] ?? UNLOADED_CONTENT, item, day))
}

/** Draws nothing unless that day's dose is disputed. */
export function DisputedBadge({ item, day }: { item: Item<'medication'>; day: Day }): ReactElement | null {
  return useIsDisputed(item, day) ? (
    <Badge label={t('dosing.badges.disputed')} tone="danger" icon="alert-triangle" />
  ) : null
}
