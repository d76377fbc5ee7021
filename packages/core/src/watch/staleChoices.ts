import type { Settings } from '../state'
import type { Vault } from '../vault'
import { datedSections, type DatedSection } from '../schedule'

/** Dates that several items share, such as a dose time, have an id that starts with their section's. */
function holds({ relative, section, content }: DatedSection, id: string): boolean {
  return (section.kind === 'calendar' && relative.id === id) || content.entries.has(id) || id.startsWith(section.id)
}

/**
 * Forgets the reminder and copy choices of items and relatives that are gone for good. Only choices that were
 * there at launch (`earlier`) are dropped, because a form stores its choice just before it saves the appointment.
 */
export async function dropStaleChoices(vault: Vault, earlier: Settings): Promise<void> {
  const state = vault.store.getState()
  const sections = datedSections(state)
  if (state.closed || sections.some(({ content }) => !content.loaded)) return
  const stale = new Set(
    Object.keys({ ...earlier.ownReminders, ...earlier.copyAppointments, ...earlier.copyRelatives }).filter(
      (id) => !sections.some((held) => holds(held, id))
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
