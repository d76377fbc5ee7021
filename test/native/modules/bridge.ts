// What Expo's core gives every native module: a name, events, and answers that come in a later turn. It is also the
// one place where a test makes a native function go wrong.
import { setImmediate as nextTurn } from 'node:timers/promises'

export type Platform = 'ios' | 'android'
export type Fault = 'refuse' | 'fail' | 'hang'

export const codedError = (code, message = code) => Object.assign(new Error(message), { code })

const FAULT_ERRORS = {
  refuse: () => codedError('E_MISSING_PERMISSIONS', 'The system does not allow this'),
  fail: () => codedError('ERR_UNEXPECTED', 'The native call failed'),
}

export function createEmitter() {
  const subscriptions = new Set()
  const listenersOf = (event) => [...subscriptions].filter((one) => one.event === event)
  return {
    addListener(event, listener) {
      const subscription = { event, listener, remove: () => subscriptions.delete(subscription) }
      subscriptions.add(subscription)
      return subscription
    },
    emit: (event, ...values) => listenersOf(event).forEach(({ listener }) => listener(...values)),
    listenerCount: (event) => listenersOf(event).length,
    dropListeners: () => subscriptions.clear(),
  }
}

export function createBridge(platform: Platform) {
  const modules = {}
  const knownFunctions = new Map()
  const armedFaults = new Map()
  const calls = []
  let processId = 0

  function arm(name, fault, lasts) {
    if (!knownFunctions.has(name)) throw new Error(`${platform} has no native function ${name}`)
    if (fault === 'hang' && knownFunctions.get(name) === callSync) throw new Error(`${name} is synchronous`)
    const armed = { fault, lasts, wasReached: false }
    armed.released = new Promise((resolve) => {
      armed.release = () => {
        if (armedFaults.get(name) === armed) armedFaults.delete(name)
        resolve()
      }
    })
    armedFaults.set(name, armed)
    return armed
  }

  function takeFault(name) {
    calls.push(name)
    const armed = armedFaults.get(name)
    if (!armed?.lasts) armedFaults.delete(name)
    if (armed) armed.wasReached = true
    return armed
  }

  function callSync(name, run) {
    const armed = takeFault(name)
    if (armed) throw FAULT_ERRORS[armed.fault]()
    return run()
  }

  async function callAsync(name, run) {
    const caller = processId
    const armed = takeFault(name)
    await nextTurn()
    if (armed?.fault === 'hang') await armed.released
    else if (armed) throw FAULT_ERRORS[armed.fault]()
    // A process that has ended hears no answer, and its waiting calls change nothing.
    return caller === processId ? run() : new Promise(() => undefined)
  }

  function intercept(moduleName, owner, alsoAsync) {
    for (const [key, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (typeof value !== 'function' || key === 'constructor') continue
      const isClass = /^[A-Z]/.test(key)
      if (isClass) {
        for (const side of [value, value.prototype]) intercept(moduleName, side, alsoAsync)
        continue
      }
      const name = `${moduleName}.${key}`
      const call = key.endsWith('Async') || alsoAsync.includes(key) ? callAsync : callSync
      knownFunctions.set(name, call)
      owner[key] = function (...values) {
        return call(name, () => value.apply(this, values))
      }
    }
  }

  return {
    isAndroid: platform === 'android',
    modules,
    calls,

    /** Functions and methods are asynchronous if their name ends in `Async` or is in `alsoAsync`. */
    define(name, members = {}, alsoAsync = []) {
      intercept(name, members, alsoAsync)
      return (modules[name] = Object.assign(members, createEmitter(), { __expo_module_name__: name }))
    },

    /**
     * Spoils the next call of a function or method, named as in `ExpoSQLite.runAsync`. A call that hangs goes on as
     * usual after `release()`.
     */
    once: (name: string, fault: Fault) => arm(name, fault, false),

    /** The same for every call until `release()`. It suits functions that syncing also calls, at any moment. */
    untilReleased: (name: string, fault: Fault) => arm(name, fault, true),

    endProcess() {
      processId++
      Object.values(modules).forEach((module) => module.dropListeners())
    },
  }
}
