import type { ReactElement, ReactNode } from 'react'
import { useStore } from 'zustand'
import { appControls } from '../controls/app'
import { lifecycleState } from '../standIns/lifecycle'
import { ContactPicker } from './ContactPicker'
import { DeviceCheckPrompt } from './DeviceCheckPrompt'
import { ReminderBanner } from './ReminderBanner'

export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  const away = useStore(lifecycleState, ({ chosen }) => chosen === 'background')

  return (
    <div className="phone-screen">
      <div className="phone-app" data-testid="app" inert={away}>
        {children}
      </div>
      {away && (
        <div className="phone-away">
          <button onClick={appControls.bringToForeground}>Return to Tendfold</button>
        </div>
      )}
      <ContactPicker />
      <DeviceCheckPrompt />
      <ReminderBanner />
    </div>
  )
}
