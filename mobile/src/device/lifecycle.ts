import type { AppActivity } from '@tendfold/core/lock'
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { defineTask } from 'expo-task-manager'
import { AppState, type AppStateStatus } from 'react-native'
import type { Lifecycle } from './services'

const TASK_NAME = 'tendfold-sync'
/** The shortest that Android allows. */
const TASK_INTERVAL_MINUTES = 15

/** iOS can say `unknown` while the app starts. */
function toActivity(state: AppStateStatus): AppActivity {
  return state === 'active' || state === 'background' ? state : 'inactive'
}

function runInBackground(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      // Not thrown on: the task manager would log the error, and it may hold users' text.
      () => BackgroundTaskResult.Failed
    )
  )
  // Where the system refuses, the app still syncs whenever it is open.
  registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }).catch(() => undefined)
}

export function createLifecycle(): Lifecycle {
  void preventAutoHideAsync()
  return {
    current: () => toActivity(AppState.currentState),
    timeAwake: () => performance.now(),
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(toActivity(state)))
      return () => subscription.remove()
    },
    runInBackground,
    ready: hide,
  }
}
