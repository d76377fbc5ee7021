import { useVaultState } from '../../hooks/useVault'
import { isolate } from '../../i18n/direction'
import { listWords } from '../../i18n/listWords'

/** Each is a list in words, or empty if there is nobody. */
interface AffectedNames {
  /** The user's own relatives. */
  owned: string
  /** The relatives whose sections are shared with the user. */
  shared: string
  /** Those who have accepted a section of the user's. */
  people: string
  /** Those people, and whoever has an open invitation. */
  invited: string
}

const inWords = (names: Iterable<string>): string => listWords([...names].map(isolate))

/** Whom it concerns when this phone gives up its account. */
export function useAffectedNames(): AffectedNames {
  const relatives = useVaultState((state) => state.relatives)
  const participants = Object.values(useVaultState((state) => state.sections)).flatMap((each) => each.participants)
  return {
    owned: inWords(relatives.filter(({ owned }) => owned).map(({ displayName }) => displayName)),
    shared: inWords(relatives.filter(({ owned }) => !owned).map(({ displayName }) => displayName)),
    people: inWords(new Set(participants.filter(({ status }) => status === 'accepted').map(({ name }) => name))),
    invited: inWords(new Set(participants.map(({ name }) => name))),
  }
}
