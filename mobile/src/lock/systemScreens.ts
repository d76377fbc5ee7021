import type { AppLock } from '@tendfold/core/lock'
import type { Services } from '../device/services'

/** `onReturn` resolves when its system screen closes. `early` may resolve before that screen has even appeared. */
type Answers = 'onReturn' | 'early'
type SystemScreenCalls = { [Name in keyof Services]?: { [Call in keyof NonNullable<Services[Name]>]?: Answers } }

/**
 * Every call that opens a system screen, which Android reports as the app going to the background. Calls that send the
 * user off to another app, such as a phone call or a map, are true time away and do not belong here.
 */
const SYSTEM_SCREEN_CALLS: SystemScreenCalls = {
  addressBook: { pick: 'onReturn' },
  pickers: { camera: 'onReturn', photoLibrary: 'onReturn', files: 'onReturn' },
  outside: { viewFile: 'early', shareFile: 'early', shareText: 'early', print: 'early' },
  notifier: { requestPermission: 'onReturn' },
  deviceCalendar: { requestPermission: 'onReturn' },
  deviceCheck: { verify: 'onReturn' },
  billing: { buy: 'onReturn' },
}

/** Wraps those calls so that the lock knows a system screen is open, and allows extra time before it locks. */
export function trackSystemScreens(services: Services, track: AppLock['withSystemScreen']): Services {
  const wrapped = Object.entries(SYSTEM_SCREEN_CALLS).map(([name, calls]) => {
    const service: object | undefined = Reflect.get(services, name)
    if (!service) return [name, service]
    const overrides = Object.entries(calls).map(([call, answers]) => [
      call,
      (...args: unknown[]): Promise<unknown> =>
        track(() => Reflect.apply(Reflect.get(service, call), service, args), answers === 'early'),
    ])
    return [name, Object.assign(Object.create(service), Object.fromEntries(overrides))]
  })
  return { ...services, ...Object.fromEntries(wrapped) }
}
