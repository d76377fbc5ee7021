import { useTransition, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { appControls } from '../controls/app'
import { sampleControls } from '../controls/sample'
import { lifecycleState } from '../standIns/lifecycle'
import { networkState } from '../standIns/network'
import { Group } from './Group'

export function AppGroup(): ReactElement {
  const { offline } = useStore(networkState)
  const away = useStore(lifecycleState, ({ chosen }) => chosen !== 'active')
  const [loading, startLoading] = useTransition()

  return (
    <Group title="App">
      <button disabled={loading} onClick={() => startLoading(sampleControls.loadSampleFamily)}>
        Load the sample family
      </button>
      <label>
        Offline
        <input type="checkbox" checked={offline} onChange={({ target }) => appControls.setOffline(target.checked)} />
      </label>
      <div className="panel-row">
        <button onClick={away ? appControls.bringToForeground : appControls.sendToBackground}>
          {away ? 'Bring back' : 'Send to background'}
        </button>
        <button onClick={appControls.runBackgroundTask}>Run background task</button>
      </div>
    </Group>
  )
}
