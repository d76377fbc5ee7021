import type { DeviceCheck } from '@tendfold/mobile/src/device/services'
import { createStore } from 'zustand/vanilla'
import { lifecycleState } from './lifecycle'
import { phoneState } from './phoneStorage'

/** With `pass` and `cancel` the prompt shows for a moment and answers itself. With `wait` it stays until answered. */
export type DeviceCheckSetting = 'noPasscode' | 'pass' | 'cancel' | 'wait'

interface Prompt {
  reason: string
  answer(passed: boolean): void
}

const GLANCE_MS = 500

export const deviceCheckState = phoneState<{ setting: DeviceCheckSetting }>('deviceCheck', { setting: 'pass' })
export const promptState = createStore<{ prompt: Prompt | null }>(() => ({ prompt: null }))

export function answerPrompt(passed: boolean): void {
  promptState.getState().prompt?.answer(passed)
}

// The system cancels its prompt when the user leaves the app.
lifecycleState.subscribe(({ chosen }) => chosen === 'background' && answerPrompt(false))

function becomeActiveAgain(): void {
  const isFree = lifecycleState.getState().chosen === 'inactive' && !promptState.getState().prompt
  if (isFree) lifecycleState.setState({ chosen: 'active' })
}

export const deviceCheck: DeviceCheck = {
  isAvailable: async () => deviceCheckState.getState().setting !== 'noPasscode',
  async verify(reason) {
    const { setting } = deviceCheckState.getState()
    if (setting === 'noPasscode') return 'unavailable'
    if (promptState.getState().prompt || lifecycleState.getState().chosen === 'background') return 'refused'
    const passed = await new Promise<boolean>((answer) => {
      promptState.setState({ prompt: { reason, answer } })
      lifecycleState.setState({ chosen: 'inactive' })
      if (setting !== 'wait') setTimeout(answer, GLANCE_MS, setting === 'pass')
    })
    promptState.setState({ prompt: null })
    // Face ID's answer can come before the app is active again.
    setTimeout(becomeActiveAgain)
    return passed ? 'passed' : 'refused'
  },
}
