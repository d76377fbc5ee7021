import { daysSpanned, type Occurrence } from '@tendfold/core/calendar'
import { writtenIn } from '@tendfold/core/search'
import {
  attachmentsOf,
  fieldsOf,
  KINDS,
  linkedNames,
  searchedFields,
  type KindItem,
  type NamedField,
  type QueryWord,
  type SectionContent,
} from '@tendfold/core/items'
import { standingOf, statusIn } from '@tendfold/core/schedule'
import type { Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useContent, useSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { useOpenOccurrence } from '../calendar/occurrenceRoute'
import { describeRepeat } from '../calendar/repeatWords'
import { describeWhen, todayOf, type Viewpoint } from '../calendar/when'
import { wordLateMark } from '../entries/rowWords'
import { summaryOf } from '../items'
import { wordTitle } from '../items/describe'
import { choiceWords, fieldWords } from '../items/fieldWords'
import { ItemIcon } from '../items/ItemIcon'
import { linkedContact } from '../items/linkedContact'
import { StatusBadge } from '../items/StatusBadge'
import { useDirectory } from '../items/useDirectory'
import { useDoseDay } from '../items/useDoseDay'
import { useOpenItem } from '../items/useOpenItem'
import { viewOf } from '../sections'
import { wordDue, wordRepeat } from '../sections/dates/entryWords'
import { Badge, IconDisc } from '../ui'
import { ResultRow, type SearchedLine } from './ResultRow'

interface ResultProps {
  words: QueryWord[]
  viewpoint: Viewpoint
}

/**
 * A summary of the given fields only. The section's own row is not reused, as it may show part of a bank account's
 * number.
 */
function summaryFrom(item: KindItem, fields: NamedField[], day?: Day): string {
  return summaryOf(
    item,
    KINDS[item.type].summary.filter((name) => fields.some((field) => field.name === name)),
    day
  )
}

export function ItemResult({
  item,
  content,
  words,
  viewpoint,
}: ResultProps & { item: KindItem; content: SectionContent }): ReactElement {
  const day = useDoseDay(viewpoint.relativeZone)
  const { Caution } = viewOf(item.type)
  const searched = searchedFields(item, choiceWords, day)
  const searchedOnly = searched.map(({ field }) => field)
  const dates = fieldsOf(item.type).filter(({ type }) => type === 'day' || type === 'due')
  const held = useSection(item.sectionId)
  const names = linkedNames(item, useDirectory(held?.relative.id ?? ''))
  const status = held && statusIn(held, item, viewpoint.now)
  const current = held && standingOf(held, item, viewpoint.now).current
  const lateMark = wordLateMark(current)
  const lines: SearchedLine[] = [
    ...[...searched, ...names].map(({ field, text }) => ({ label: fieldWords(field, 'label'), text })),
    ...attachmentsOf(content, item.id).map(({ data }) => ({ label: t('items.other.attachment'), text: data.fileName })),
  ]
  return (
    <ResultRow
      leading={<ItemIcon item={item} />}
      title={wordTitle(item, day)}
      summary={summaryFrom(item, searchedOnly, day)}
      when={
        current?.repeat
          ? joinParts(wordDue(current, todayOf(viewpoint)), wordRepeat(current))
          : summaryFrom(item, dates)
      }
      lines={lines}
      words={words}
      badge={
        <>
          {Caution && <Caution item={item} day={day} />}
          {status === 'stopped' || status === 'done' ? (
            <StatusBadge status={status} />
          ) : (
            lateMark !== undefined && <Badge label={lateMark} tone="danger" />
          )}
        </>
      }
      onPress={useOpenItem(item)}
    />
  )
}

export function VisitResult({
  occurrence,
  directory,
  words,
  viewpoint,
}: ResultProps & { occurrence: Occurrence; directory?: SectionContent }): ReactElement {
  const { appointment, details, part, status, allDay } = occurrence
  const records = [...occurrence.records, ...attachmentsOf(useContent(appointment.sectionId), appointment.id)]
  const day = formatDay(daysSpanned(occurrence, viewpoint.relativeZone).firstDay, 'medium')
  const when = describeWhen(occurrence, viewpoint)
  const contact = linkedContact(directory, details.contactId)
  const repeat = part.repeat && status !== 'dropped' && describeRepeat(part, 'short')
  const lines: SearchedLine[] = [
    { label: t('search.contact'), text: contact?.data.name ?? '' },
    { label: t('appointment.fields.location'), text: details.location },
    { label: t('appointment.fields.notes'), text: details.notes },
    ...records.flatMap((record) =>
      record.type === 'scheduleChange' ? [] : { label: t(`items.other.${record.type}`), text: writtenIn(record) }
    ),
  ]
  return (
    <ResultRow
      leading={<IconDisc name="calendar" tone="calendar" />}
      title={details.title}
      when={joinParts(day, !allDay && (when.yours ? when.time : when.start), repeat)}
      lines={lines}
      words={words}
      badge={status !== 'scheduled' && <Badge label={t(`visit.status.${status}`)} tone="neutral" />}
      onPress={useOpenOccurrence(occurrence)}
    />
  )
}
