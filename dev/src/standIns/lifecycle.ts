import type { AppActivity } from '@tendfold/core/lock'
import type { Lifecycle } from '@tendfold/mobile/src/device/services'
import { createStore } from 'zustand/vanilla'

interface LifecycleState {
  /** The state that the panel or a test has chosen. A hidden page counts as in the background whatever this says. */
  chosen: AppActivity
  pageHidden: boolean
  splashGone: boolean
  /** Time that the panel or a test has let pass at once. */
  skippedMs: number
}

/** Not stored, since a reload is a launch. */
export const lifecycleState = createStore<LifecycleState>(() => ({
  chosen: 'active',
  pageHidden: document.hidden,
  splashGone: false,
  skippedMs: 0,
}))

document.addEventListener('visibilitychange', () => lifecycleState.setState({ pageHidden: document.hidden }))

const activityOf = ({ chosen, pageHidden }: LifecycleState): AppActivity => (pageHidden ? 'background' : chosen)

let backgroundTask: (() => Promise<void>) | undefined

export async function runBackgroundTask(): Promise<void> {
  if (!backgroundTask) throw new Error('The app has set no background task')
  await backgroundTask()
}

export const lifecycle: Lifecycle = {
  current: () => activityOf(lifecycleState.getState()),
  timeAwake: () => performance.now() + lifecycleState.getState().skippedMs,
  onChange: (listener) =>
    lifecycleState.subscribe((state, before) => {
      if (activityOf(state) !== activityOf(before)) listener(activityOf(state))
    }),
  runInBackground(task) {
    backgroundTask = task
  },
  ready: () => lifecycleState.setState({ splashGone: true }),
}
