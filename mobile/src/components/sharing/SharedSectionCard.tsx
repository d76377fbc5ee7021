import type { ReactElement } from 'react'
import { SECTION_ICONS } from '../../constants/sections'
import type { OpenSection } from '../../hooks/useVault'
import { Group, Row } from '../ui'
import { useStandingOf } from './standing'
import { describeSharing, sectionTitle, whatGoesAlong } from './words'

/** Names the section that is being shared, and says what goes along with it. */
export function SharedSectionCard({ open: { section, relative } }: { open: OpenSection }): ReactElement {
  const { kind } = section
  const standingOf = useStandingOf()
  return (
    <Group footnote={whatGoesAlong(relative, section)}>
      <Row
        icon={SECTION_ICONS[kind]}
        tone={kind}
        title={sectionTitle(relative.displayName, kind)}
        subtitle={describeSharing(section, standingOf)}
      />
    </Group>
  )
}
