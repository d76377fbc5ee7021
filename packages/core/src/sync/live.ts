import type { SectionPage } from '@tendfold/api'
import type { Replica } from '../replica'

/** Keeps one request waiting at the server, which answers it when something changes. */
export interface LiveUpdates {
  /** Does nothing while it runs. Any failure stops it quietly: the poll then syncs, and reports what is wrong. */
  start(): void
  stop(): void
  isRunning(): boolean
}

/** `receive` gets the changed records, or null if it takes a sync to learn what changed. */
export function createLiveUpdates(
  replica: Replica,
  receive: (pages: SectionPage[] | null) => Promise<void>
): LiveUpdates {
  let mark: string | null = null
  let running: AbortController | undefined

  async function follow(signal: AbortSignal): Promise<void> {
    while (!signal.aborted && !replica.store.getState().closed) {
      const changes = await replica.api.waitForChanges(mark, signal)
      if (signal.aborted) return
      if (changes.mark !== mark) await receive(changes.pages)
      mark = changes.mark
    }
  }

  return {
    start() {
      if (running) return
      const run = (running = new AbortController())
      const end = (): void => {
        if (running === run) running = undefined
      }
      follow(run.signal).then(end, end)
    },
    stop() {
      running?.abort()
      running = undefined
    },
    isRunning: () => running !== undefined,
  }
}
