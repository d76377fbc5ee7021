import type { ReportEntry, ReportGroup, ReportLine, ReportSection } from '@tendfold/core/export'
import { attachmentsOf, doseDayOf, isDoseDisputed, readingTables, takenOn } from '@tendfold/core/items'
import type { BreakSpan, Course, Item } from '@tendfold/core/items'
import { wallClockAt, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { wordDayAndTime, wordTitle } from '../items/describe'
import { spansToLastDay, wordDosing, wordSpan, wordStop } from '../items/doseWords'
import { readingsBlock } from '../sheets/readingsSheet'
import { describeKind, itemEntry } from './describeItems'
import { givenDosesBlock } from './givenDoses'
import { conflictLine, type Source } from './source'

/** These are on the emergency sheet or in a table. One gets an entry of its own only to list its attachments. */
const TOLD_ELSEWHERE = ['emergencyFact', 'identity', 'insurance', 'reading'] as const

function breakLine(span: BreakSpan): ReportLine {
  return span.until
    ? { label: t('report.medical.spans.break'), value: joinParts(wordSpan(span), span.stop.reason) }
    : { label: t('report.medical.spans.end'), value: wordStop(span.stop) }
}

/** Each dose and break with its own dates, latest first. A dose that a stop overrode was never taken, and is left out. */
function courseLines(course: Course, today: Day): ReportLine[] {
  const spans = spansToLastDay(course)
    .filter((span) => span.type === 'break' || !span.isOverridden)
    .reverse()
  const isTaken = takenOn(course, today).state === 'taken'
  const current = isTaken && spans.find(({ type, from = '' }) => type === 'dose' && from <= today)
  return spans.map((span) => {
    if (span.type === 'break') return breakLine(span)
    const stage = span === current ? 'now' : (span.from ?? '') > today ? 'planned' : 'earlier'
    const dates = span.from || span.until ? `\n${wordSpan(span)}` : ''
    return { label: t(`report.medical.spans.${stage}`), value: wordDosing(span.period) + dates }
  })
}

function medicationEntry(item: Item<'medication'>, source: Source, today: Day): ReportEntry {
  const { status, lines, files } = itemEntry(item, source)
  const dispute = isDoseDisputed(source.content, item, today) && t('sheets.medications.disputed')
  return {
    title: wordTitle(item, today),
    status: joinParts(status, dispute),
    lines: [...courseLines(item.data, today), ...lines],
    files,
  }
}

function noteEntry(item: Item<'note'>, source: Source): ReportEntry {
  const { at, authorName, text } = item.data
  const lines = [{ label: '', value: text }, conflictLine(source, [item])]
  return { title: joinParts(wordDayAndTime(at), authorName), lines, files: attachmentsOf(source.content, item.id) }
}

const thoseWithFiles = ({ heading, entries }: ReportGroup): ReportGroup => ({
  heading,
  entries: entries.filter(({ files }) => files.length > 0),
})

/** What the Medical Log holds beyond the emergency sheet, which opens the export. */
export function describeMedicalLog(source: Source): Pick<ReportSection, 'groups' | 'blocks'> {
  const { content, now, timeZone } = source
  const today = doseDayOf(wallClockAt(now, timeZone))
  return {
    groups: [
      ...describeKind('medication', source, (item) => medicationEntry(item, source, today)),
      ...describeKind('note', source, (item) => noteEntry(item, source)),
      ...TOLD_ELSEWHERE.flatMap((kind) => describeKind(kind, source, (item) => itemEntry(item, source))).map(
        thoseWithFiles
      ),
    ],
    blocks: [...readingTables(content).map((table) => readingsBlock(content, table)), givenDosesBlock(source, today)],
  }
}
