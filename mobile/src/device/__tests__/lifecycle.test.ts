import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { expect, it, vi } from 'vitest'
import { createLifecycle } from '../lifecycle'
import { stateListeners } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-splash-screen', () => ({ hide: vi.fn(), preventAutoHideAsync: vi.fn() }))
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }))
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: vi.fn().mockRejectedValue(new Error('Background refresh is off')),
}))

it('reports what the app is doing until told to stop', () => {
  const lifecycle = createLifecycle()
  const seen = [lifecycle.current()]
  const stop = lifecycle.onChange((activity) => seen.push(activity))
  for (const state of ['active', 'inactive', 'background']) stateListeners.forEach((listener) => listener(state))
  stop()
  expect(seen).toEqual(['inactive', 'active', 'inactive', 'background'])
  expect(stateListeners.size).toBe(0)
})

it('defines the background task at once, and keeps its errors from the log', async () => {
  createLifecycle().runInBackground(vi.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Ruth')))
  const [name, run] = defineTask.mock.lastCall
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 })
  expect([await run(), await run()]).toEqual(['success', 'failed'])
})
