import type { Section, Vault } from '@tendfold/core/vault'
import { askText, attempt } from '../components/overlays'
import { t } from '../i18n'
import { useVault } from './useVault'

/** Whether other people see what the user saves in this section, and so need to know the user's name. */
export function editsWithOthers(section: Section | undefined): boolean {
  return section?.role === 'editor' || !!section?.participants.some(({ status }) => status === 'accepted')
}

/** Asks for the user's name and stores it. Undefined if they back out, or it cannot be stored. */
export async function askOwnName(vault: Vault): Promise<string | undefined> {
  const ownName = await askText({
    title: t('ownName.title'),
    message: t('ownName.why'),
    label: t('ownName.label'),
    confirmLabel: t('common.save'),
    initialValue: vault.store.getState().settings.ownName,
    input: { autoCapitalize: 'words', autoComplete: 'given-name', autoCorrect: false },
    validate: (name) => (name === '' ? t('ownName.required') : undefined),
  })
  return ownName !== undefined && (await attempt(vault.updateSettings({ ownName }))) ? ownName : undefined
}

/** Call it before a save that others will see. It asks for a name if the user has none, and is false if they back out. */
export async function askNameIfShared(vault: Vault, sectionId: string): Promise<boolean> {
  const { sections, settings } = vault.store.getState()
  if (settings.ownName || !editsWithOthers(sections[sectionId])) return true
  return (await askOwnName(vault)) !== undefined
}

/** Gives the user's own name, asking for it the first time. Undefined if they back out. */
export function useOwnName(): () => Promise<string | undefined> {
  const vault = useVault()
  return async () => vault.store.getState().settings.ownName || askOwnName(vault)
}
