import type { ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Callout } from '../ui'
import { useChooseCalendar } from './useChooseCalendar'
import { useCopyStatus } from './useCopyState'

/** Says why copies are not being made, with the button that fixes it. Draws nothing while all is well. */
export function CopyNotice(): ReactElement | null {
  const { outside } = useServices()
  const { calendar } = useSession()
  const chooseCalendar = useChooseCalendar()
  const status = useCopyStatus()
  if (status === 'fine') return null
  const fixes = {
    denied: { label: t('common.openSettings'), onPress: () => attempt(outside.openSettings()) },
    calendarMissing: { label: t('deviceCopy.notice.choose'), onPress: () => attempt(chooseCalendar('always')) },
    failed: { label: t('common.tryAgain'), onPress: calendar.reconcile },
  }
  return (
    <Callout icon="calendar" title={t('deviceCopy.notice.title')} message={t(`deviceCopy.notice.${status}`)}>
      <Button look="outlined" {...fixes[status]} />
    </Callout>
  )
}
