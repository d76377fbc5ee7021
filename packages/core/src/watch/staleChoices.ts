import type { Settings } from '../state'
import type { Vault } from '../vault'
import { heldCalendars } from '../calendar/heldCalendars'

/**
 * Drops the choices that were made for appointments and relatives that have since gone. Only those among `earlier`
 * count, since a form may store its choice just ahead of its appointment.
 */
export async function dropSpentChoices(vault: Vault, earlier: Settings): Promise<void> {
  const state = vault.store.getState()
  const calendars = heldCalendars(state)
  if (state.closed || calendars.some(({ content }) => !content.loaded)) return
  const spent = new Set(
    Object.keys({ ...earlier.ownReminders, ...earlier.copyAppointments, ...earlier.copyRelatives }).filter(
      (id) => !calendars.some(({ profileId, content }) => profileId === id || content.entries.has(id))
    )
  )
  if (spent.size === 0) return
  const kept = <Choice>(choices: Record<string, Choice>): Record<string, Choice> =>
    Object.fromEntries(Object.entries(choices).filter(([id]) => !spent.has(id)))
  await vault.updateSettings(({ ownReminders, copyAppointments, copyRelatives }) => ({
    ownReminders: kept(ownReminders),
    copyAppointments: kept(copyAppointments),
    copyRelatives: kept(copyRelatives),
  }))
}
