import { MINUTE_MS } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { editsWithOthers } from '../../hooks/useOwnName'
import { useVaultState, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Callout } from '../ui'

const LATELY_MS = 2 * MINUTE_MS

/** On a shared log, warns that "Not recorded" cannot be trusted while this phone is out of touch. */
export function StaleNotice({ open: { section } }: { open: OpenSection }): ReactElement | null {
  const now = useNow()
  const isOutOfTouch = useVaultState(
    ({ syncedAt = 0, syncProblem }) => syncProblem === 'unreachable' || Math.abs(now - syncedAt) > LATELY_MS
  )
  const isStale = isOutOfTouch || section.stalledSince !== undefined || !!section.removing
  if (!isStale || !(section.role === 'viewer' || editsWithOthers(section))) return null
  return <Callout icon="cloud-off" title={t('pillBox.stale.title')} message={t('pillBox.stale.message')} />
}
