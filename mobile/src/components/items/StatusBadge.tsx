import type { ItemFilter } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { ToneName } from '../../constants/theme'
import { t } from '../../i18n'
import { Badge } from '../ui'

const TONES: Record<ItemFilter, ToneName> = {
  active: 'primary',
  stopped: 'attention',
  open: 'neutral',
  mine: 'neutral',
  done: 'primary',
  overdue: 'danger',
}

export function StatusBadge({ status }: { status: ItemFilter }): ReactElement {
  return <Badge label={t(`itemLists.filters.${status}`)} tone={TONES[status]} />
}
