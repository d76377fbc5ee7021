import type { Block, SummaryLine } from '@tendfold/core/emergency'
import type { KindName } from '@tendfold/core/items'
import type { Section } from '@tendfold/core/vault'
import { Fragment, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { Group, GroupHeading, IconButton, Row } from '../ui'
import { CompletenessNotices, type BlockName } from './CompletenessNotices'
import { useAddTopic } from './useAddTopic'

const ROWS_AT_A_TIME = 30

interface SummaryGroupProps<Line> {
  name: Exclude<BlockName, 'facts'>
  heading?: string
  block: Block<Line>
  section: Section | undefined
  renderLine(line: Line): ReactElement
}

export function SummaryGroup<Line extends SummaryLine<KindName>>({
  name,
  heading,
  block,
  section,
  renderLine,
}: SummaryGroupProps<Line>): ReactElement {
  const add = useAddTopic(section)
  const [shown, setShown] = useState(ROWS_AT_A_TIME)
  const hidden = block.lines.length - shown
  return (
    <>
      <GroupHeading>{heading ?? t(`emergency.blocks.${name}.heading`)}</GroupHeading>
      <CompletenessNotices name={name} completeness={block} />
      <Group>
        {block.lines.slice(0, shown).map((line) => (
          <Fragment key={line.item.id}>{renderLine(line)}</Fragment>
        ))}
        {hidden > 0 && (
          <Row
            title={t('emergency.more', { count: hidden })}
            titleInk="primary"
            chevron={false}
            onPress={() => setShown(shown * 2)}
          />
        )}
        {block.unrecorded.map((topic) => (
          <Row
            key={topic}
            title={t(`emergency.topics.${topic}.none`)}
            titleInk="muted"
            after={
              add && (
                <IconButton
                  look="tinted"
                  icon="plus"
                  label={t(`emergency.topics.${topic}.add`)}
                  onPress={() => add(topic)}
                />
              )
            }
          />
        ))}
      </Group>
    </>
  )
}
