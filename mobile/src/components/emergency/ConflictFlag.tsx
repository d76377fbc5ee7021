import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Badge } from '../ui'

export function ConflictFlag(): ReactElement {
  return <Badge label={t('emergency.conflict')} tone="attention" icon="copy" />
}
