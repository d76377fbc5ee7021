import type { ComponentProps, ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { Screen } from './Screen'

/** A longer name goes after the section's, which it would push out of the header. */
const LONG_NAME = 20

interface SectionScreenProps extends Pick<ComponentProps<typeof Screen>, 'add' | 'right' | 'children'> {
  open: OpenSection
}

/** The frame of a section's tab. A viewer gets no add button. */
export function SectionScreen({
  open: { section, relative, canEdit },
  add,
  ...screen
}: SectionScreenProps): ReactElement {
  const words = { name: relative.displayName, section: t(`sections.${section.kind}.name`) }
  const title = words.name.length > LONG_NAME ? joinParts(words.section, words.name) : t('sections.title', words)
  return <Screen title={title} add={canEdit && add} {...screen} />
}
