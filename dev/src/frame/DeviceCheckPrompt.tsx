import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { promptState } from '../standIns/deviceCheck'

export function DeviceCheckPrompt(): ReactElement | null {
  const { prompt } = useStore(promptState)
  if (!prompt) return null
  return (
    <div className="phone-away">
      <div className="phone-check" data-testid="device-check">
        <strong>Face ID</strong>
        {prompt.reason}
        <button onClick={() => prompt.answer(true)}>Pass the check</button>
        <button onClick={() => prompt.answer(false)}>Cancel the check</button>
      </div>
    </div>
  )
}
