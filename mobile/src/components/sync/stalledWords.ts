import type { VaultState } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { wordInstant } from '../items/describe'
import { sectionTitle } from '../sharing/words'

/** Says which sections have stopped updating, and since when. Undefined if none has. */
export function wordStalled({ relatives }: VaultState, phoneZone: string): string | undefined {
  const stalled = relatives.flatMap(({ displayName, sections }) =>
    Object.values(sections).flatMap(({ kind, stalledSince: since }) =>
      since === undefined ? [] : { title: sectionTitle(displayName, kind), since }
    )
  )
  if (!stalled[0]) return undefined
  const when = wordInstant(Math.min(...stalled.map(({ since }) => since)), phoneZone)
  return t('sharing.stalled', { count: stalled.length, section: stalled[0].title, when })
}
