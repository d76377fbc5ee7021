import { useEffect, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { reminderControls } from '../controls/reminders'
import { bannerState } from '../standIns/notifier'

const SHOWN_FOR_MS = 8000

const hideBanner = (): void => bannerState.setState({ ringing: null })

export function ReminderBanner(): ReactElement | null {
  const { ringing } = useStore(bannerState)

  useEffect(() => {
    if (!ringing) return
    const timer = setTimeout(hideBanner, SHOWN_FOR_MS)
    return () => clearTimeout(timer)
  }, [ringing])

  if (!ringing) return null
  return (
    <div className="phone-banner" aria-live="assertive">
      <button data-testid="reminder-banner" onClick={() => reminderControls.tapReminder(ringing.id)}>
        <small>Tendfold · now</small>
        {ringing.title}
      </button>
      <button aria-label="Swipe away" onClick={hideBanner}>
        ×
      </button>
    </div>
  )
}
