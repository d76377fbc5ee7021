import { alter, type Replica } from '../../replica'
import { recipientsOf } from '../../sharing'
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
  const { relatives, sections } = store.getState()
  const current = relatives.flatMap((relative) =>
    recipientsOf(relative).flatMap(({ name, holdings }) => {
      // Someone can have an open invitation to a section that they hold already, and a link offers each section once.
      const bySection = new Map(holdings.map((holding) => [holding.section.id, holding]))
      const offers = [...bySection.values()].map(({ section, role }) => ({
        sectionId: section.id,
        kind: section.kind,
        role,
      }))
      return holdings[0] ? { shareId: holdings[0].shareId, name, profileId: relative.id, offers } : []
    })
  )
  const liveIds = new Set(Object.values(sections).flatMap((each) => each.participants.map(({ shareId }) => shareId)))
  return [...earlier.filter(({ shareId }) => !liveIds.has(shareId)), ...current]
}
