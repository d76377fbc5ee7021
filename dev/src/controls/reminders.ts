import type { ScheduledReminder } from '@tendfold/core/device'
import { recordTap, reminderState, reportTap } from '../standIns/notifier'
import { appControls } from './app'

export const reminderControls = {
  scheduledReminders: (): ScheduledReminder[] => reminderState.getState().pending,
  deliveredReminders: (): ScheduledReminder[] => reminderState.getState().delivered,
  tapReminder(id: string): void {
    recordTap(id)
    appControls.bringToForeground()
    reportTap()
  },
  /** Simulates tapping the reminder while the app is closed. Reloads the page. */
  launchFromReminder(id: string): void {
    recordTap(id)
    location.reload()
  },
}
