import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Avatar, Badge, Row } from '../ui'

/** Someone whose removal the server has not confirmed. */
export function RemovingRow({ name }: { name: string }): ReactElement {
  return (
    <Row leading={<Avatar name={name} />} title={name} subtitle={t('sharing.removingHint')}>
      <Badge label={t('sharing.removing')} tone="attention" />
    </Row>
  )
}
