import { codedError } from './bridge'
import { createPermission } from './permissions'

const IOS_MAX_PENDING = 64
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT'

/** The package loads these, and the app must never call them: it has no push notifications. */
const UNUSED_MODULES = [
  'ExpoApplication',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoPushTokenManager',
  'ExpoTopicSubscriptionModule',
]

export function defineNotifications(bridge) {
  const { isAndroid } = bridge
  const permission = createPermission(bridge)
  const pending = new Map()
  const awaitingHandler = new Map()
  const shown = new Map()
  const channels = new Map()
  let lastTap = null

  /** Android hands the data back as text. iOS has turned the date into an interval. */
  function toRequest({ id, at, scheduledAt, channelId, content: { data, ...content } }) {
    if (!isAndroid) {
      const trigger = at ? { type: 'timeInterval', repeats: false, seconds: (at - scheduledAt) / 1000 } : null
      return { identifier: id, content: { ...content, data }, trigger }
    }
    const trigger = at ? { type: 'date', repeats: false, value: at, channelId } : { channelId }
    return { identifier: id, content: { ...content, dataString: JSON.stringify(data) }, trigger }
  }

  const toNotification = (one) => ({ date: one.at ?? one.scheduledAt, request: toRequest(one) })
  const soonestFirst = () => [...pending.values()].sort((first, second) => first.at - second.at)

  function deliver(one) {
    if (permission.status !== 'granted') return
    if (handler.listenerCount('onHandleNotification') === 0) return void shown.set(one.id, one)
    awaitingHandler.set(one.id, one)
    handler.emit('onHandleNotification', { id: one.id, notification: toNotification(one) })
  }

  /** Android calls it denied before it has asked. */
  const asReported = (answer) => (isAndroid && !answer.granted ? { ...answer, status: 'denied' } : answer)

  bridge.define('ExpoNotificationScheduler', {
    scheduleNotificationAsync(id, content, trigger) {
      const { timestamp: at, channelId } = trigger ?? {}
      const one = { id, at, title: content.title, channelId, content, scheduledAt: Date.now() }
      if (at === undefined) deliver(one)
      else if (at > Date.now()) pending.set(id, one)
      else if (!isAndroid) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'The time has passed')
      if (!isAndroid) for (const dropped of soonestFirst().slice(IOS_MAX_PENDING)) pending.delete(dropped.id)
      return id
    },
    cancelScheduledNotificationAsync: (id) => void pending.delete(id),
    getAllScheduledNotificationsAsync: () => [...pending.values()].map(toRequest),
  })

  bridge.define('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: () => [...shown.values()].map(toNotification),
    dismissNotificationAsync: (id) => void shown.delete(id),
  })

  bridge.define('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: () => asReported(permission.read()),
    requestPermissionsAsync: () =>
      asReported(isAndroid && channels.size === 0 ? permission.read() : permission.request()),
  })

  const channelManager = {
    // The user owns a channel's importance once it exists.
    setNotificationChannelAsync: (id, channel) => channels.set(id, { id, ...channel, ...channels.get(id) }).get(id),
    getNotificationChannelAsync: (id) => channels.get(id) ?? null,
  }
  bridge.define('ExpoNotificationChannelManager', isAndroid ? channelManager : {})

  const handler = bridge.define('ExpoNotificationsHandlerModule', {
    handleNotificationAsync(id, { shouldShowBanner, shouldShowList }) {
      if (shouldShowBanner || shouldShowList) shown.set(id, awaitingHandler.get(id))
    },
  })

  const emitter = bridge.define('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => void (lastTap = null),
  })

  bridge.define('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: () => null })
  for (const name of UNUSED_MODULES) bridge.define(name)

  function ring(id) {
    const one = pending.get(id)
    if (!one) throw new Error('No such notification is waiting')
    pending.delete(id)
    deliver(one)
  }

  return {
    permission,
    channels,
    scheduled: soonestFirst,
    shown: () => [...shown.values()],
    loseAll: () => pending.clear(),
    /** Its time comes. */
    ring,
    /** One that is still waiting counts as having rung. Before a launch, this is the tap that opens the app. */
    tap(id) {
      lastTap = { actionIdentifier: DEFAULT_ACTION, notification: toNotification(shown.get(id) ?? pending.get(id)) }
      for (const list of [pending, shown]) list.delete(id)
      emitter.emit('onDidReceiveNotificationResponse', lastTap)
    },
  }
}
