import { useEffect } from 'react'
import { useLock } from '../../hooks/useLock'
import { navigationRef } from '../../navigation/routes'
import { useInvitationStore } from '../../stores/invitationStore'
import { closeSheets } from '../../stores/overlayStore'

/** Once unlocked, opens a waiting invitation over whatever is showing, so a half-filled form is kept. */
export function useOpenInvitationLink(): void {
  const waiting = useInvitationStore((state) => state.waiting)
  const { whenOpen } = useLock()
  useEffect(() => {
    if (!waiting) return
    return whenOpen(() => {
      if (!navigationRef.isReady()) return
      closeSheets()
      navigationRef.navigate('AcceptInvitation')
    })
  }, [waiting, whenOpen])
}
