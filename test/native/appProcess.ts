/**
 * On a phone, an app's timers and globals end with its process. Here every launch shares one, so this notes the globals
 * and each timer from now on. Returns how to put the globals back and stop the timers.
 */
export function startAppProcess() {
  const globalsBefore = Object.getOwnPropertyDescriptors(globalThis)
  const timers: NodeJS.Timeout[] = []

  for (const name of ['setTimeout', 'setInterval'] as const) {
    globalThis[name] = new Proxy(globalThis[name], {
      apply(start, _receiver, parts) {
        timers.push(Reflect.apply(start, undefined, parts))
        return timers.at(-1)
      },
    })
  }

  return () => {
    for (const timer of timers) clearTimeout(timer)
    for (const name of Object.getOwnPropertyNames(globalThis)) {
      if (Object.hasOwn(globalsBefore, name)) Reflect.defineProperty(globalThis, name, globalsBefore[name])
      else Reflect.deleteProperty(globalThis, name)
    }
  }
}
