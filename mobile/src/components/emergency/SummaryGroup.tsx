import type { Block, Coverage, SummaryLine, Topic } from '@tendfold/core/emergency'
import type { ItemDraft, KindName, SectionKind } from '@tendfold/core/items'
import type { Section } from '@tendfold/core/vault'
import { Fragment, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Badge, Callout, Group, GroupHeading, IconButton, Row } from '../ui'

const ROWS_AT_A_TIME = 30

const SOURCES = {
  facts: 'medical',
  medications: 'medical',
  contacts: 'directory',
  papers: 'documents',
} satisfies Record<string, SectionKind>
type BlockName = keyof typeof SOURCES

const NEW_ITEMS: Record<Topic, { type: KindName; prefill?: ItemDraft }> = {
  allergy: { type: 'emergencyFact', prefill: { label: t('emergency.allergy') } },
  medication: { type: 'medication' },
  emergencyContact: { type: 'contact', prefill: { category: 'family_friend', emergencyContact: true } },
  doctor: { type: 'contact', prefill: { category: 'doctor' } },
  medical_directive: newPaper('medical_directive'),
  power_of_attorney: newPaper('power_of_attorney'),
}

function newPaper(docType: 'medical_directive' | 'power_of_attorney'): { type: KindName; prefill: ItemDraft } {
  return { type: 'document', prefill: { docType, title: t(`kinds.document.fields.docType.choices.${docType}`) } }
}

/** Undefined for someone who may not edit the section. */
export function useAddTopic(section: Section | undefined): ((topic: Topic) => void) | undefined {
  const navigation = useAppNavigation()
  if (!section || section.role === 'viewer') return undefined
  return (topic) => navigation.navigate('ItemEdit', { sectionId: section.id, ...NEW_ITEMS[topic] })
}

export function ConflictFlag(): ReactElement {
  return <Badge label={t('emergency.conflict')} tone="attention" icon="copy" />
}

/** Says why a block may not be the whole story. */
export function CoverageNotices({
  name,
  coverage: { held, unreadable },
}: {
  name: BlockName
  coverage: Coverage
}): ReactElement {
  const section = t(`sections.${SOURCES[name]}.name`)
  return (
    <>
      {held === 'notShared' && (
        <Callout
          icon="lock"
          title={t(`emergency.blocks.${name}.notShared`)}
          message={t('emergency.notSharedMessage', { section })}
        />
      )}
      {held === 'partial' && (
        <Callout
          icon="download-cloud"
          title={t('emergency.partial')}
          message={t('emergency.partialMessage', { section })}
        />
      )}
      {unreadable > 0 && (
        <Callout
          icon="alert-triangle"
          title={t('emergency.unreadable', { count: unreadable })}
          message={t('emergency.unreadableMessage', { section })}
        />
      )}
    </>
  )
}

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
      <CoverageNotices name={name} coverage={block} />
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
