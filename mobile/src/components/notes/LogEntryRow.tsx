import { attachmentsOf, conflictCopiesOf, type LogEntry, type SectionContent } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { formatTime, joinParts } from '../../i18n/format'
import { useHasUnseen } from '../history/useUnseen'
import { summaryOf } from '../items'
import { ItemIcon } from '../items/ItemIcon'
import { useOpenItem } from '../items/useOpenItem'
import { useWordAuthor } from '../items/useWordAuthor'
import { Badge, ConflictBadge, PendingBadge, Row } from '../ui'
import { wordWriter } from './logWords'

/** A usual hand-over fits whole. A longer note is read on its own page. */
const MOST_CHARACTERS = 280

function startOf(text: string): string {
  const characters = [...text]
  return characters.length > MOST_CHARACTERS ? `${characters.slice(0, MOST_CHARACTERS).join('')}…` : text
}

export function LogEntryRow({ item, content }: { item: LogEntry; content: SectionContent }): ReactElement {
  const byline = joinParts(wordWriter(item, useWordAuthor()), formatTime(item.data.at.time))
  const files = attachmentsOf(content, item.id).length
  const words =
    item.type === 'note'
      ? { title: startOf(item.data.text), subtitle: byline }
      : {
          overline: item.data.name,
          title: summaryOf(item),
          subtitle: item.data.notes ? `${startOf(item.data.notes)}\n${byline}` : byline,
        }
  return (
    <Row {...words} leading={<ItemIcon item={item} />} unseen={useHasUnseen(item.id)} onPress={useOpenItem(item)}>
      {item.data.removed && <Badge tone="neutral" label={t('notes.removed')} />}
      {files > 0 && <Badge tone="neutral" icon="paperclip" label={t('notes.files', { count: files })} />}
      {conflictCopiesOf<LogEntry['type']>(content, item).length > 0 && <ConflictBadge />}
      {item.pending && <PendingBadge />}
    </Row>
  )
}
