import { useState, type ReactElement, type ReactNode } from 'react'
import { Panel } from '../panel/Panel'
import { PhoneScreen } from './PhoneScreen'
import { StatusStrip } from './StatusStrip'
import './frame.css'

const bare = new URLSearchParams(location.search).get('panel') === 'off'

/** The page: a phone with the panel beside it. CSS alone folds the panel, so resizing never remounts the app. */
export function Desk({ children }: { children: ReactNode }): ReactElement {
  const [unfolded, setUnfolded] = useState(false)
  if (bare) return <PhoneScreen>{children}</PhoneScreen>

  return (
    <div className="desk" data-unfolded={unfolded}>
      <div className="phone">
        <StatusStrip panelUnfolded={unfolded} onTogglePanel={() => setUnfolded(!unfolded)} />
        <PhoneScreen>{children}</PhoneScreen>
      </div>
      <Panel />
    </div>
  )
}
