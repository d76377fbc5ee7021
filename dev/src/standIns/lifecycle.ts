import type { AppActivity, Lifecycle } from '@tendfold/mobile/src/device/services'
import { createStore } from 'zustand/vanilla'

interface LifecycleState {
  /** As the panel or a test has set it. A hidden page is in the background whatever this says. */
  chosen: AppActivity
  pageHidden: boolean
  splashGone: boolean
}

/** Not stored, since a reload is a launch. */
export const lifecycleState = createStore<LifecycleState>(() => ({
  chosen: 'active',
  pageHidden: document.hidden,
  splashGone: false,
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
  onChange: (listener) =>
    lifecycleState.subscribe((state, before) => {
      if (activityOf(state) !== activityOf(before)) listener(activityOf(state))
    }),
  runInBackground(task) {
    backgroundTask = task
  },
  ready: () => lifecycleState.setState({ splashGone: true }),
}
