import type { SectionContent } from '@tendfold/core/items'
import { useHeldContent, useRelative } from '../../hooks/useVault'

/** A relative's Directory, or undefined for someone who does not hold it. */
export function useDirectory(profileId: string): SectionContent | undefined {
  return useHeldContent(useRelative(profileId)?.sections.directory)
}
