import { groupBy } from '../../items'
import { alter, type Replica } from '../../replica'
import { recipientsOf, type Holding } from '../../sharing'
import type { FormerRecipient, Replacement } from '../../state'

export const replacementOf = ({ store }: Replica): Replacement | undefined => store.getState().settings.replacement

/** Stores how far the replacement has got, so that it carries on from there after a crash. */
export function keepProgress(
  replica: Replica,
  next: (current: Replacement | undefined) => Replacement | undefined
): Promise<void> {
  return alter(replica, (changes) => {
    const { settings } = replica.store.getState()
    return changes.putSettings({ ...settings, offersReplacement: undefined, replacement: next(settings.replacement) })
  })
}

/** Everyone who has a share now, and those of `earlier` whose shares have ended meanwhile. */
export function peopleToInvite({ store }: Replica, earlier: FormerRecipient[] = []): FormerRecipient[] {
  const { relatives, sections, settings } = store.getState()
  // A name is not enough to join shares into one new link: one Sam must not be sent the other Sam's Financial Vault.
  const personOf = ({ accountId, shareId }: Holding): string =>
    accountId ?? settings.invitations[shareId]?.link ?? shareId
  const current = relatives.flatMap((relative) => {
    const holdings = recipientsOf(relative).flatMap((recipient) => recipient.holdings)
    return [...groupBy(holdings, personOf).values()].flatMap((own) => {
      const offers = own.map(({ section, role }) => ({ sectionId: section.id, kind: section.kind, role }))
      return own[0] ? { shareId: own[0].shareId, name: own[0].name, profileId: relative.id, offers } : []
    })
  })
  const liveIds = new Set(Object.values(sections).flatMap((each) => each.participants.map(({ shareId }) => shareId)))
  return [...earlier.filter(({ shareId }) => !liveIds.has(shareId)), ...current]
}
