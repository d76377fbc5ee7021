import type { ComponentProps, ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Screen } from './Screen'

interface SectionScreenProps extends Pick<ComponentProps<typeof Screen>, 'add' | 'right' | 'children'> {
  open: OpenSection
}

/** The frame of a section's tab. A viewer gets no add button. */
export function SectionScreen({
  open: { section, relative, canEdit },
  add,
  ...screen
}: SectionScreenProps): ReactElement {
  const title = t('sections.title', { name: relative.displayName, section: t(`sections.${section.kind}.name`) })
  return <Screen title={title} add={canEdit && add} {...screen} />
}
