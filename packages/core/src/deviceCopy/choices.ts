import type { Settings } from '../state'
import type { Vault } from '../vault'

/** What someone chose from one appointment: to copy it alone, all of the relative's, or not this one. */
export type CopyChoice = 'appointment' | 'relative' | 'off'

/** The choice that a follow-up starts with. A visit that was kept out of the phone's calendar keeps it out too. */
export function inheritedCopyChoice(
  { copyAppointments }: Pick<Settings, 'copyAppointments'>,
  appointmentId: string
): CopyChoice | null {
  return copyAppointments[appointmentId] === false ? 'off' : null
}

export function saveCopyChoice(
  vault: Vault,
  profileId: string,
  appointmentId: string,
  choice: CopyChoice
): Promise<void> {
  return vault.updateSettings(({ copyRelatives, copyAppointments }) => {
    const { [appointmentId]: earlier, ...others } = copyAppointments
    if (choice === 'relative')
      return { copyRelatives: { ...copyRelatives, [profileId]: true }, copyAppointments: others }
    const copied = choice === 'appointment'
    // Only a difference is stored, so that the appointment otherwise goes on following its relative.
    const differs = copied !== (copyRelatives[profileId] ?? false)
    return { copyAppointments: differs ? { ...others, [appointmentId]: copied } : others }
  })
}

/** Turning a relative off also turns off those of their appointments that were copied one by one. */
export async function saveRelativeCopy(
  vault: Vault,
  section: { id: string; profileId: string },
  copied: boolean
): Promise<void> {
  await vault.load(section.id)
  const entries = vault.store.getState().contents[section.id]?.entries
  await vault.updateSettings(({ copyRelatives, copyAppointments }) => ({
    copyRelatives: { ...copyRelatives, [section.profileId]: copied },
    copyAppointments: Object.fromEntries(
      Object.entries(copyAppointments).filter(([id, isOn]) => !(isOn && entries?.has(id)))
    ),
  }))
}
