import type { Participant } from '@tendfold/core/vault'
import type { ToneName } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useVaultState } from '../../hooks/useVault'

/** `madeElsewhere` is an open invitation whose link is on another phone, so this one cannot tell if it was sent. */
type Standing = Participant['status'] | 'unsent' | 'madeElsewhere' | 'expired'
export type StandingOf = (participant: Participant) => Standing

export const STANDING_TONES: Record<Standing, ToneName> = {
  accepted: 'primary',
  invited: 'neutral',
  madeElsewhere: 'neutral',
  unsent: 'attention',
  expired: 'attention',
}

/** Tells how far a participant's invitation has got. */
export function useStandingOf(): StandingOf {
  const invitations = useVaultState((state) => state.settings.invitations)
  const now = useNow()
  return ({ shareId, status, expiresAt }) => {
    if (status !== 'invited') return status
    if (expiresAt <= now) return 'expired'
    const kept = invitations[shareId]
    if (!kept) return 'madeElsewhere'
    return kept.sent ? 'invited' : 'unsent'
  }
}

/** Those who have the section, or may be holding a link that opens it. */
export function possibleReaders(participants: Participant[], standingOf: StandingOf): Participant[] {
  return participants.filter((each) => !['unsent', 'expired'].includes(standingOf(each)))
}
