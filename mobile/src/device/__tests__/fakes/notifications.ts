// expo-notifications, with each platform's ways of losing a reminder.
import { Platform } from './reactNative'

export const SchedulableTriggerInputTypes = { DATE: 'date' }
export const AndroidImportance = { NONE: 2, HIGH: 6 }
export const phone = {}

export function resetPhone() {
  Object.assign(phone, {
    listed: new Map(),
    alarms: new Map(),
    shown: new Map(),
    channels: new Map(),
    listeners: new Set(),
    exactAllowed: false,
    handler: null,
    lastTap: null,
    answer: { status: 'granted', granted: true, canAskAgain: true },
  })
}

export function tap(identifier) {
  const response = (phone.lastTap = { notification: { request: { identifier } } })
  phone.listeners.forEach((listener) => listener(response))
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (Platform.OS === 'android' && !phone.channels.has(trigger.channelId)) throw new Error('No such channel')
  if (trigger.type !== 'date') return void phone.shown.set(identifier, { request: { identifier, content } })
  if (trigger.date <= Date.now()) {
    if (Platform.OS === 'ios') throw new Error('The time interval must be greater than 0')
    return
  }
  if (Platform.OS === 'ios' && phone.listed.size >= 64) return
  phone.listed.set(identifier, { identifier, content })
  phone.alarms.set(identifier, { at: trigger.date, exact: phone.exactAllowed })
}

export async function cancelScheduledNotificationAsync(identifier) {
  phone.listed.delete(identifier)
  phone.alarms.delete(identifier)
}

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener)
  return { remove: () => phone.listeners.delete(listener) }
}

export async function setNotificationChannelAsync(id, channel) {
  if (!phone.channels.has(id)) phone.channels.set(id, channel)
}

export async function requestPermissionsAsync() {
  const prompts = Platform.OS === 'ios' || phone.channels.size > 0
  return prompts ? { status: 'granted', granted: true, canAskAgain: true } : phone.answer
}

export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null
export const getAllScheduledNotificationsAsync = async () => [...phone.listed.values()]
export const getPresentedNotificationsAsync = async () => [...phone.shown.values()]
export const dismissNotificationAsync = async (identifier) => void phone.shown.delete(identifier)
export const getPermissionsAsync = async () => phone.answer
export const setNotificationHandler = (handler) => void (phone.handler = handler)
export const getLastNotificationResponse = () => phone.lastTap
export const clearLastNotificationResponse = () => void (phone.lastTap = null)
