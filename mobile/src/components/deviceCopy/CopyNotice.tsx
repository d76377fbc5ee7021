import type { ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSession, useVaultState } from '../../hooks/useVault'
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
  const allowAccess = { label: t('common.openSettings'), onPress: () => attempt(outside.openSettings()) }
  const title = t(status === 'stranded' ? 'deviceCopy.notice.strandedTitle' : 'deviceCopy.notice.title')
  const fixes = {
    denied: allowAccess,
    stranded: allowAccess,
    calendarMissing: { label: t('deviceCopy.notice.choose'), onPress: () => attempt(chooseCalendar('always')) },
    failed: { label: t('common.tryAgain'), onPress: calendar.reconcile },
  }
  return (
    <Callout icon="calendar" title={title} message={t(`deviceCopy.notice.${status}`)}>
      <Button look="outlined" {...fixes[status]} />
    </Callout>
  )
}

/** For the home screen. Someone who has lost their last Calendar has no Calendar screen to see the notice on. */
export function LeftoverCopiesNotice(): ReactElement | null {
  const holdsCalendar = useVaultState((state) => state.relatives.some(({ sections }) => sections.calendar))
  return holdsCalendar ? null : <CopyNotice />
}
