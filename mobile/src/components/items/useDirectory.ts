import type { SectionContent } from '@tendfold/core/items'
import { useContent, useRelative } from '../../hooks/useVault'

/** A relative's Directory, or undefined for someone who does not hold it. */
export function useDirectory(profileId: string): SectionContent | undefined {
  const section = useRelative(profileId)?.sections.directory
  const content = useContent(section?.id)
  return section && content
}
