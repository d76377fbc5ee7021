import { randomUUID } from 'node:crypto'

const EVENT_NAME = 'TaskManager.executeTask'
const [RESTRICTED, AVAILABLE] = [1, 2]
const RESULTS = { 1: 'success', 2: 'failed' }

/** expo-background-task registers a task, and expo-task-manager runs it. */
export function defineBackgroundTask(bridge) {
  const registered = new Map()
  const running = new Map()

  const taskManager = bridge.define('ExpoTaskManager', {
    EVENT_NAME,
    isTaskRegisteredAsync: (name) => registered.has(name),
    unregisterTaskAsync: (name) => void registered.delete(name),
    notifyTaskFinishedAsync: (_name, { eventId, result }) => running.get(eventId)(RESULTS[result]),
  })

  bridge.define('ExpoBackgroundTask', {
    getStatusAsync: () => (backgroundTask.isRestricted ? RESTRICTED : AVAILABLE),
    registerTaskAsync: (name, options) => void registered.set(name, options),
  })

  const backgroundTask = {
    registered,
    isRestricted: false,
    /** The system runs the app's task. Resolves with `success` or `failed` when the app says that it has finished. */
    run: () =>
      new Promise((finish) => {
        const [taskName] = [...registered.keys()]
        if (!taskName) throw new Error('The app has registered no background task')
        const eventId = randomUUID()
        running.set(eventId, finish)
        taskManager.emit(EVENT_NAME, { data: {}, error: null, executionInfo: { eventId, taskName } })
      }),
  }
  return backgroundTask
}
