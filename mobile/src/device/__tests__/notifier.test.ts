import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { createNotifier } from '../notifier'
import { AndroidImportance, phone, resetPhone, tap } from './fakes/notifications'
import { Platform } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-notifications', () => import('./fakes/notifications'))
vi.mock('expo-constants', () => ({ default: { expoConfig: { android: { package: 'our.app' } } } }))
vi.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact' },
  startActivityAsync: async (action, { data }) =>
    (phone.exactAllowed = action === 'exact' && data === 'package:our.app'),
}))

const later = Date.now() + 3_600_000
beforeEach(resetPhone)

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => void (Platform.OS = os))

  it('lists a waiting reminder with its time, and cancels it', async () => {
    const notifier = createNotifier()
    await notifier.schedule('a', later, 'Upcoming appointment')
    expect(await notifier.scheduled()).toEqual([{ id: 'a', at: later, title: 'Upcoming appointment' }])
    expect(await notifier.delivered()).toEqual([])
    await notifier.cancel('a')
    expect(phone.alarms.size).toBe(0)
  })

  it('gives up on a call that never answers, and still sets the reminder behind it', async () => {
    vi.useFakeTimers()
    onTestFinished(() => void vi.useRealTimers())
    phone.answer = new Promise(() => undefined)
    const notifier = createNotifier()
    const outcomes = Promise.allSettled([notifier.permission(), notifier.schedule('a', later, 'Title')])
    await vi.advanceTimersByTimeAsync(10_000)
    expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }])
    expect(phone.alarms.get('a').at).toBe(later)
  })

  it('moves a reminder when 64 are waiting', async () => {
    const notifier = createNotifier()
    for (let index = 0; index < 64; index++) await notifier.schedule(`r${index}`, later, 'Title')
    await notifier.schedule('r0', later + 60_000, 'Title')
    expect(phone.alarms.get('r0').at).toBe(later + 60_000)
  })

  it.each([-60_000, 4000])('rings once, at once, when moved to %i ms from now', async (offset) => {
    const notifier = createNotifier()
    await notifier.schedule('a', later, 'Title')
    await notifier.schedule('a', Date.now() + offset, 'Title')
    expect(await notifier.delivered()).toEqual(['a'])
    expect(phone.alarms.size).toBe(0)
    await notifier.dismiss('a')
    expect(await notifier.delivered()).toEqual([])
  })

  it('shows reminders while the app is open', async () => {
    createNotifier()
    expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true })
  })

  it('reports each tap once, the one that started the app too', () => {
    tap('launch')
    const opened = []
    const stop = createNotifier().onOpen((id) => opened.push(id))
    tap('running')
    stop()
    createNotifier().onOpen((id) => opened.push(id))
    tap('again')
    expect(opened).toEqual(['launch', 'running', 'again'])
  })

  it('tells when the phone was switched on, on Android only', () => {
    const uptime = vi.spyOn(performance, 'now').mockReturnValue(60_000)
    const clock = vi.spyOn(Date, 'now').mockReturnValue(later)
    const switchedOnAt = createNotifier().switchedOnAt?.()
    for (const spy of [uptime, clock]) spy.mockRestore()
    expect(switchedOnAt).toBe(os === 'android' ? later - 60_000 : undefined)
  })

  it('offers the exact alarm setting on Android only', () => {
    expect('openExactAlarmSettings' in createNotifier()).toBe(os === 'android')
  })
})

describe('on Android alone', () => {
  beforeEach(() => void Object.assign(Platform, { OS: 'android', Version: 31 }))

  it('offers no exact alarm setting before Android 12', () => {
    Platform.Version = 30
    expect(createNotifier().openExactAlarmSettings).toBeUndefined()
  })

  it('sets alarms again after a force stop, but not one that is cancelled meanwhile', async () => {
    await createNotifier().schedule('kept', later, 'Title')
    await createNotifier().schedule('gone', later, 'Title')
    phone.alarms.clear()
    const restarted = createNotifier()
    await Promise.all([restarted.scheduled(), restarted.cancel('gone')])
    expect([...phone.alarms.keys()]).toEqual(['kept'])
  })

  it('does not ring an overdue reminder merely for starting', async () => {
    phone.listed.set('old', { identifier: 'old', content: { title: 'Title', data: { at: 1000 } } })
    await createNotifier().scheduled()
    expect(phone.shown.size).toBe(0)
  })

  it('makes waiting alarms exact on return from the setting', async () => {
    const notifier = createNotifier()
    await notifier.schedule('a', later, 'Title')
    await notifier.openExactAlarmSettings()
    expect(phone.alarms.get('a')).toEqual({ at: later, exact: true })
  })

  it.each([
    ['never asked', { granted: false, canAskAgain: true }, 'undetermined'],
    ['refused for good', { granted: false, canAskAgain: false }, 'denied'],
    ['switched off afterwards', { granted: true, canAskAgain: true }, 'denied'],
  ])('reads a "denied" that means %s', async (_case, answer, expected) => {
    phone.answer = { status: 'denied', ...answer }
    expect(await createNotifier().permission()).toBe(expected)
  })

  it('names its channel, and has it vibrate', async () => {
    await createNotifier().scheduled()
    expect(phone.channels.get('reminders')).toMatchObject({
      name: 'Reminders and important changes',
      enableVibrate: true,
    })
  })

  it('makes its channel before asking, and counts a blocked channel as denied', async () => {
    phone.answer = { status: 'denied', granted: false, canAskAgain: true }
    const notifier = createNotifier()
    expect(await notifier.requestPermission()).toBe('granted')
    expect(phone.channels.get('reminders').importance).toBe(AndroidImportance.HIGH)
    phone.channels.get('reminders').importance = AndroidImportance.NONE
    expect(await notifier.requestPermission()).toBe('denied')
  })
})
