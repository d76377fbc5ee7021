import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt, confirm } from '../overlays'

/**
 * Asks for notification permission if the user has not answered yet, and then schedules the reminders. The caller does
 * not wait for it.
 */
export function useAllowReminders(): () => void {
  const { notifier } = useServices()
  const { vault, calendar } = useSession()

  /**
   * Without the exact alarm permission, Android rings late. The app can neither prompt for it nor read it, so it offers
   * to open the setting.
   */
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
