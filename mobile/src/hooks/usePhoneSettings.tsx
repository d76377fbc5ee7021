// The phone's own settings can change while the app runs. React Compiler keeps what a component has once read from the
// services, so a component reads them through these hooks.
import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { useFromClock } from './useNow'
import { useServices } from './useServices'

const PhoneZoneContext = createContext<string | null>(null)

/** Nearly every row needs the zone, so the system is asked here, once for all of them. */
export function PhoneZoneProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices()
  const zone = useFromClock(() => clock.timeZone())
  return <PhoneZoneContext value={zone}>{children}</PhoneZoneContext>
}

export function usePhoneZone(): string {
  const zone = use(PhoneZoneContext)
  if (!zone) throw new Error('usePhoneZone needs the app around it')
  return zone
}

/** 0 is Sunday. */
export function useFirstWeekday(): number {
  const { region } = useServices()
  return useFromClock(() => region().firstWeekday)
}
