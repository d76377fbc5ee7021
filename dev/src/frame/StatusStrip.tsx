import { useColors } from '@tendfold/mobile/src/constants/theme'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { networkState } from '../standIns/network'
import { formatMoment, usePhoneMinute } from './phoneTime'

interface Props {
  panelUnfolded: boolean
  onTogglePanel(): void
}

/** The phone's status bar. The button for the dev panel is here, where it hides nothing of the app. */
export function StatusStrip({ panelUnfolded, onTogglePanel }: Props): ReactElement {
  const colors = useColors()
  const minute = usePhoneMinute()
  const { offline } = useStore(networkState)

  return (
    <div className="phone-status" style={{ background: colors.surface, color: colors.title }}>
      <span>{formatMoment(minute)}</span>
      {offline && <span style={{ color: colors.attention }}>No signal</span>}
      <button className="phone-handle" aria-expanded={panelUnfolded} onClick={onTogglePanel}>
        {panelUnfolded ? 'Back to the app' : 'Dev panel'}
      </button>
    </div>
  )
}
