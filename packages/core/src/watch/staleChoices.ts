import type { Settings } from '../state'
import type { Vault } from '../vault'
import { heldCalendars } from '../calendar/heldCalendars'

/**
 * Forgets the reminder and copy choices of appointments and relatives that are gone for good. Only choices that were
 * there at launch (`earlier`) are dropped, because a form stores its choice just before it saves the appointment.
 */
export async function dropStaleChoices(vault: Vault, earlier: Settings): Promise<void> {
  const state = vault.store.getState()
  const calendars = heldCalendars(state)
  if (state.closed || calendars.some(({ content }) => !content.loaded)) return
  const stale = new Set(
    Object.keys({ ...earlier.ownReminders, ...earlier.copyAppointments, ...earlier.copyRelatives }).filter(
      (id) => !calendars.some(({ profileId, content }) => profileId === id || content.entries.has(id))
    )
  )
  if (stale.size === 0) return
  for (const id of await vault.recentlyDeleted.mayReturn([...stale])) stale.delete(id)
  const kept = <Choice>(choices: Record<string, Choice>): Record<string, Choice> =>
    Object.fromEntries(Object.entries(choices).filter(([id]) => !stale.has(id)))
  await vault.updateSettings(({ ownReminders, copyAppointments, copyRelatives }) => ({
    ownReminders: kept(ownReminders),
    copyAppointments: kept(copyAppointments),
    copyRelatives: kept(copyRelatives),
  }))
}
