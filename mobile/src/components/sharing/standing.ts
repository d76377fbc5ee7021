import type { Participant } from '@tendfold/core/vault'
import type { ToneName } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useVaultState } from '../../hooks/useVault'

type Standing = Participant['status'] | 'unsent' | 'expired'

export const STANDING_TONES: Record<Standing, ToneName> = {
  accepted: 'primary',
  invited: 'neutral',
  unsent: 'attention',
  expired: 'attention',
}

/** Tells how far a participant's invitation has got. */
export function useStandingOf(): (participant: Participant) => Standing {
  const invitations = useVaultState((state) => state.settings.invitations)
  const now = useNow()
  return ({ shareId, status, expiresAt }) => {
    if (status !== 'invited') return status
    if (expiresAt <= now) return 'expired'
    return invitations[shareId]?.sent === false ? 'unsent' : 'invited'
  }
}
