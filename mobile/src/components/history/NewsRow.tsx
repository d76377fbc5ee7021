import type { News } from '@tendfold/core/history'
import { isKindItem } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative, Section } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { SECTION_ICONS } from '../../constants/sections'
import { useRelative, useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { capitalize, formatTime, joinParts } from '../../i18n/format'
import { listWords } from '../../i18n/listWords'
import { useViewpoint } from '../calendar/useViewpoint'
import { describeBriefly } from '../calendar/when'
import { lookOf } from '../items/ItemIcon'
import { useDirectory } from '../items/useDirectory'
import { Row, type RowProps } from '../ui'
import { describeNews, whoDid } from './newsWords'
import { useOpenNews } from './useOpenNews'

interface NewsRowProps {
  line: News
  /** Under its day's heading, under "Seen before", or on the page of its own item. */
  place: 'unseen' | 'seen' | 'item'
}

function lookOfLine(line: News, section: Section | undefined): Pick<RowProps, 'icon' | 'tone'> {
  if (line.type === 'dispute') return { icon: 'copy', tone: 'attention' }
  if (!('by' in line)) return { icon: line.type === 'joined' ? 'user-plus' : 'user-minus', tone: 'neutral' }
  if ('item' in line && isKindItem(line.item)) return lookOf(line.item.type)
  return section ? { icon: SECTION_ICONS[section.kind], tone: section.kind } : { icon: 'user' }
}

function HeldNewsRow({ line, place, relative }: NewsRowProps & { relative: Relative }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const directory = useDirectory(relative.id)
  const content = useVaultStateInView(({ contents }) => contents[line.sectionId])
  const open = useOpenNews(line)
  const sectionIds = 'sectionIds' in line ? line.sectionIds : [line.sectionId]
  const sections = Object.values(relative.sections).filter(({ id }) => sectionIds.includes(id))
  const sectionNames = listWords(sections.map(({ kind }) => t(`sections.${kind}.name`)))
  const { title, details } = describeNews(line, { viewpoint, directory, content }, sectionNames)

  // A visit's time is on the relative's clock, but the time of a change is on the reader's.
  const { phoneZone } = viewpoint
  const moment = wallClockAt(line.at, phoneZone)
  const when =
    place === 'unseen'
      ? formatTime(moment.time)
      : capitalize(describeBriefly(moment, { ...viewpoint, relativeZone: phoneZone }))
  const byline = joinParts('by' in line && whoDid(line), place !== 'item' && relative.displayName, when)
  const subtitle = [...details, byline].filter(Boolean).join('\n')
  if (place === 'item') return <Row icon="bell" tone="attention" title={title} subtitle={subtitle} />
  return (
    <Row
      {...lookOfLine(line, sections[0])}
      title={title}
      subtitle={subtitle}
      unseen={place === 'unseen'}
      onPress={open}
    />
  )
}

export function NewsRow(props: NewsRowProps): ReactElement | null {
  const relative = useRelative(props.line.profileId)
  return relative ? <HeldNewsRow {...props} relative={relative} /> : null
}
