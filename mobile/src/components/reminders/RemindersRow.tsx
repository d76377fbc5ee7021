import type { Occurrence } from '@tendfold/core/calendar'
import { offsetsFor } from '@tendfold/core/reminders'
import type { ReactElement } from 'react'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Row } from '../ui'
import { describeOffsets } from './offsetWords'

/** When an occurrence rings on this phone. */
export function RemindersRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const settings = useVaultState((state) => state.settings)
  const offsets = offsetsFor(occurrence, settings)
  const rings = offsets.length > 0
  return (
    <Row
      icon={rings ? 'bell' : 'bell-off'}
      title={describeOffsets(offsets)}
      subtitle={rings && t('reminders.onThisPhone')}
    />
  )
}
