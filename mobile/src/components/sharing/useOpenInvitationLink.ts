import { useEffect } from 'react'
import { navigationRef } from '../../navigation/routes'
import { useInvitationStore } from '../../stores/invitationStore'
import { closeSheets } from '../../stores/overlayStore'

/** Opens a waiting invitation over whatever is showing, so that a half-filled form is still there after. */
export function useOpenInvitationLink(): void {
  const waiting = useInvitationStore((state) => state.waiting)
  useEffect(() => {
    if (!waiting || !navigationRef.isReady()) return
    closeSheets()
    navigationRef.navigate('AcceptInvitation')
  }, [waiting])
}
