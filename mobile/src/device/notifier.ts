import type { Notifier, Permission, ScheduledReminder } from '@tendfold/core/device'
import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { t } from '../i18n'
import { toPermission } from './permission'

const CHANNEL_ID = 'reminders'
/** A reminder due sooner than this rings at once. If its time passed on the way, iOS would fail and Android drop it. */
const SOONEST_MS = 5000
/** Android 12. Before it every alarm is exact, and there is no such setting to open. */
const EXACT_ALARM_SETTING_FROM = 31
const ANSWER_LIMIT_MS = 10_000

/** Android answers through a broadcast, which can be lost. Without a limit, one such call would block all later ones. */
function answerInTime<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The notifications module did not answer')), ANSWER_LIMIT_MS)
    void call.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

function isDue(at: number): boolean {
  return at - Date.now() < SOONEST_MS
}

async function add({ id, at, title }: ScheduledReminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // The time is also kept in `data`, because iOS lists scheduled notifications without their dates.
    content: { title, sound: true, data: { at } },
    trigger: isDue(at)
      ? { channelId: CHANNEL_ID }
      : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
  })
}

async function replace(reminder: ScheduledReminder): Promise<void> {
  // On Android, a reminder that rings at once does not replace the alarm with the same id, so cancel that first.
  await Notifications.cancelScheduledNotificationAsync(reminder.id)
  await add(reminder)
}

async function listScheduled(): Promise<ScheduledReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    at: Number(content.data?.at),
    title: content.title ?? '',
  }))
}

/** Android drops an app's alarms when it is force-stopped, yet the module goes on listing them. */
async function setAlarmsAgain(): Promise<void> {
  for (const reminder of await listScheduled()) if (!isDue(reminder.at)) await add(reminder)
}

async function prepareAndroid(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  })
  await setAlarmsAgain()
}

async function effectivePermission(answer: Notifications.NotificationPermissionsStatus): Promise<Permission> {
  const permission = toPermission(answer)
  if (permission !== 'granted' || Platform.OS !== 'android') return permission
  const channel = await answerInTime(Notifications.getNotificationChannelAsync(CHANNEL_ID))
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : permission
}

function onOpen(listener: (id: string) => void): () => void {
  const report = (tap: Notifications.NotificationResponse): void => {
    // The module remembers the last tap. Unless it is cleared, the next listener would open that reminder again.
    Notifications.clearLastNotificationResponse()
    listener(tap.notification.request.identifier)
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report)
  const launchingTap = Notifications.getLastNotificationResponse()
  if (launchingTap) report(launchingTap)
  return () => subscription.remove()
}

/**
 * React Native's `performance.now()` counts from when the phone started. It stands still in deep sleep, so the answer
 * can be too late but never too early.
 */
const switchedOnAt = (): number => Date.now() - performance.now()

export function createNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android'
  const queue = pLimit(1)
  let prepared = !isAndroid

  /** One call at a time, so that setting alarms again cannot bring back one that was just cancelled. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return queue(async () => {
      if (!prepared) await answerInTime(prepareAndroid())
      prepared = true
      return answerInTime(work())
    })
  }

  async function openExactAlarmSettings(): Promise<void> {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    })
    // An alarm is exact only if that was allowed when it was set.
    await inTurn(setAlarmsAgain)
  }

  // Without a handler nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    schedule: (id, at, title) => inTurn(() => replace({ id, at, title })),
    cancel: (id) => inTurn(() => Notifications.cancelScheduledNotificationAsync(id)),
    scheduled: () => inTurn(listScheduled),
    delivered: async () =>
      (await answerInTime(Notifications.getPresentedNotificationsAsync())).map((one) => one.request.identifier),
    dismiss: (id) => answerInTime(Notifications.dismissNotificationAsync(id)),
    permission: () => inTurn(Notifications.getPermissionsAsync).then(effectivePermission),
    async requestPermission() {
      // Android shows its prompt only once a channel exists. The prompt itself must not hold up the queue.
      await inTurn(async () => undefined)
      return effectivePermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      )
    },
    onOpen,
    ...(isAndroid && { switchedOnAt }),
    ...(isAndroid && Number(Platform.Version) >= EXACT_ALARM_SETTING_FROM && { openExactAlarmSettings }),
  }
}
