import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Callout } from '../ui'
import { useAllowReminders } from './useAllowReminders'

/** Says why reminders cannot ring, with the button that fixes it. Draws nothing while they can. */
export function ReminderNotice(): ReactElement | null {
  const { outside } = useServices()
  const { calendar } = useSession()
  const allow = useAllowReminders()
  const status = useStore(calendar.status, (state) => state.reminders)
  if (status === 'fine') return null
  const fixes = {
    notAsked: { label: t('reminders.notice.allow'), onPress: allow },
    denied: { label: t('common.openSettings'), onPress: () => attempt(outside.openSettings()) },
    failed: { label: t('common.tryAgain'), onPress: calendar.reconcile },
  }
  return (
    <Callout icon="bell-off" title={t('reminders.notice.title')} message={t(`reminders.notice.${status}`)}>
      <Button look="outlined" {...fixes[status]} />
    </Callout>
  )
}
