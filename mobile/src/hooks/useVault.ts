import { NavigationContext } from '@react-navigation/native'
import { UNLOADED_CONTENT, type SectionContent } from '@tendfold/core/items'
import type { Relative, Section, Vault, VaultState } from '@tendfold/core/vault'
import { createContext, use, useCallback, useEffect, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { attempt } from '../components/overlays'
import type { Session } from '../stores/sessionStore'

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) throw new Error('useSession needs an open vault around it')
  return session
}

export function useVault(): Vault {
  return useSession().vault
}

/** The selector must give a part of the state as it is, never a new object. */
export function useVaultState<Part>(select: (state: VaultState) => Part): Part {
  return useStore(useVault().store, select)
}

/** Like `useVaultState`, but a hidden screen is not redrawn. It catches up when it is shown again. */
export function useVaultStateInView<Part>(select: (state: VaultState) => Part): Part {
  const { store } = useVault()
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (notify: () => void) => {
      if (!navigation) return store.subscribe(notify)
      const stops = [store.subscribe(() => navigation.isFocused() && notify()), navigation.addListener('focus', notify)]
      return () => stops.forEach((stop) => stop())
    },
    [store, navigation]
  )
  return useSyncExternalStore(subscribe, () => select(store.getState()))
}

/** Undefined for a moment after the relative has gone, until their screens close. */
export function useRelative(profileId: string | undefined): Relative | undefined {
  return useVaultState((state) => state.relatives.find(({ id }) => id === profileId))
}

/** A section's items, decrypted ahead of other sections'. Without an id, it is empty and never `loaded`. */
export function useContent(sectionId: string | undefined): SectionContent {
  const vault = useVault()
  useEffect(() => {
    if (sectionId) void attempt(vault.load(sectionId))
  }, [vault, sectionId])
  return useVaultStateInView((state) => state.contents[sectionId ?? ''] ?? UNLOADED_CONTENT)
}

/** Undefined for a section that is not shared with the user. */
export function useHeldContent(section: Section | undefined): SectionContent | undefined {
  const content = useContent(section?.id)
  return section && content
}

export interface OpenSection {
  section: Section
  relative: Relative
  content: SectionContent
  canEdit: boolean
  isOwner: boolean
}

/** Undefined for a moment after the section has gone, until its screens close. */
export function useSection(sectionId: string): OpenSection | undefined {
  const section = useVaultState((state) => state.sections[sectionId])
  const relative = useRelative(section?.profileId)
  const content = useContent(sectionId)
  return (
    section &&
    relative && { section, relative, content, canEdit: section.role !== 'viewer', isOwner: section.role === 'owner' }
  )
}
