import type { Vault } from '../vault'

/** Stores this person's own offsets for an item. An empty list mutes it, and no list goes back to the usual ones. */
export function saveOwnReminders(vault: Vault, itemId: string, offsets?: number[]): Promise<void> {
  return vault.updateSettings(({ ownReminders: { [itemId]: earlier, ...others } }) => ({
    ownReminders: offsets ? { ...others, [itemId]: offsets } : others,
  }))
}
