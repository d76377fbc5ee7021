export interface SerialTask {
  /** Resolves after a run that began after this call. Calls made during one run share the next. */
  run(): Promise<void>
  /** Resolves once no run is under way or waiting. */
  settled(): Promise<void>
}

/** Keeps a task, which must not reject, from overlapping itself. */
export function serially(task: () => Promise<void>): SerialTask {
  let latest = Promise.resolve()
  let waiting = false
  return {
    run() {
      if (!waiting) {
        waiting = true
        latest = latest.then(() => {
          waiting = false
          return task()
        })
      }
      return latest
    },
    async settled() {
      for (let awaited; awaited !== latest;) await (awaited = latest)
    },
  }
}
