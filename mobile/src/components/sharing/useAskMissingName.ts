import type { VaultState } from '@tendfold/core/vault'
import { useEffect } from 'react'
import { useLock } from '../../hooks/useLock'
import { askOwnName, editsWithOthers } from '../../hooks/useOwnName'
import { useVault, useVaultState } from '../../hooks/useVault'
import { navigationRef, type Routes } from '../../navigation/routes'
import { attempt } from '../overlays'

const FORMS: readonly string[] = ['ItemEdit', 'AppointmentEdit', 'VisitNotesEdit'] satisfies (keyof Routes)[]

/** It waits until every section is decrypted, because any of them may hold the name. */
function lacksName({ settings, sections, contents }: VaultState): boolean {
  if (settings.ownName !== '') return false
  const held = Object.values(sections)
  return held.some(editsWithOthers) && held.every(({ id }) => contents[id]?.loaded)
}

/** The name on the last thing that this account saved. Settings stay on their phone, so a new phone looks here. */
function lastSignedName({ contents }: VaultState, accountId: string): string {
  let last = { name: '', at: -1 }
  for (const { entries } of Object.values(contents)) {
    for (const entry of entries.values()) {
      if (entry.type === 'unreadable' || entry.editedBy.accountId !== accountId) continue
      if (entry.editedBy.name && entry.editedAt > last.at) last = { name: entry.editedBy.name, at: entry.editedAt }
    }
  }
  return last.name
}

/**
 * Gets a name for someone who can edit a shared section and has none on this phone, as after a restore or on being
 * made an editor. If they back out, they are asked again when they open a form.
 */
export function useAskMissingName(): void {
  const vault = useVault()
  const { whenOpen } = useLock()
  const isMissing = useVaultState(lacksName)
  useEffect(() => {
    if (!isMissing) return
    const ownName = lastSignedName(vault.store.getState(), vault.accountId)
    if (ownName) return void attempt(vault.updateSettings({ ownName }))
    const stops = [
      whenOpen(() => void askOwnName(vault)),
      navigationRef.addListener('state', () => {
        if (FORMS.includes(navigationRef.getCurrentRoute()?.name ?? '')) void askOwnName(vault)
      }),
    ]
    return () => stops.forEach((stop) => stop())
  }, [isMissing, vault, whenOpen])
}
