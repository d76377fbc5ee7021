import { jointSeriesId, TIMES_OF_DAY } from '../items'
import type { Settings } from '../state'
import type { Vault } from '../vault'

/** Stores this person's own offsets for an item. An empty list mutes it, and no list goes back to the usual ones. */
export function saveOwnReminders(vault: Vault, itemId: string, offsets?: number[]): Promise<void> {
  return vault.updateSettings(({ ownReminders: { [itemId]: earlier, ...others } }) => ({
    ownReminders: offsets ? { ...others, [itemId]: offsets } : others,
  }))
}

const doseSeriesIds = (sectionId: string): string[] => TIMES_OF_DAY.map((name) => jointSeriesId(sectionId, name))

export function hasDoseReminders({ ownReminders }: Settings, sectionId: string): boolean {
  return doseSeriesIds(sectionId).some((id) => ownReminders[id]?.length)
}

/** Sets all four times, so that one which gets its first medicine later rings too. */
export function saveDoseReminders(vault: Vault, sectionId: string, isOn: boolean): Promise<void> {
  const chosen = Object.fromEntries(doseSeriesIds(sectionId).map((id) => [id, isOn ? [0] : []]))
  return vault.updateSettings(({ ownReminders }) => ({ ownReminders: { ...ownReminders, ...chosen } }))
}
