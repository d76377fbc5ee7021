import type { SectionKind } from '@tendfold/core/items'
import type { IconName } from '../components/ui'

/** A section's colors are the theme's tone of the same name. */
export const SECTION_ICONS: Record<SectionKind, IconName> = {
  directory: 'users',
  medical: 'activity',
  financial: 'credit-card',
  calendar: 'calendar',
  tasks: 'check-square',
  documents: 'file-text',
}
