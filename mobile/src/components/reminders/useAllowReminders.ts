import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt, confirm } from '../overlays'

/** Shows the system's prompt if it is still unanswered, and sets the reminders that then may ring. Nothing waits for it. */
export function useAllowReminders(): () => void {
  const { notifier } = useServices()
  const { vault, calendar } = useSession()

  /** Android rings late without a second permission, which has no prompt and which the app cannot read. */
  async function offerExactAlarms(): Promise<void> {
    if (!notifier.openExactAlarmSettings || vault.store.getState().settings.exactAlarmsOffered) return
    await vault.updateSettings({ exactAlarmsOffered: true })
    const isWanted = await confirm({
      title: t('settings.reminders.exact'),
      message: t('settings.reminders.exactHint'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    })
    if (isWanted) await notifier.openExactAlarmSettings()
  }

  async function ask(): Promise<void> {
    let permission = await notifier.permission()
    if (permission === 'undetermined') {
      permission = await notifier.requestPermission()
      await calendar.reconcile()
    }
    if (permission === 'granted') await offerExactAlarms()
  }

  return () => void attempt(ask())
}
