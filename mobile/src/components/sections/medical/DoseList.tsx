import {
  doseDayOf,
  enteredBy,
  periodsOf,
  stopsOf,
  takenOn,
  type CoursePart,
  type CourseSpan,
  type Item,
  type Taken,
} from '@tendfold/core/items'
import { compareDays, type Day } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { spansToLastDay, wordDosing, wordSpan, wordStop } from '../../items/doseWords'
import { useWordAuthor } from '../../items/useWordAuthor'
import { choose, type Choice } from '../../overlays'
import { Badge, Button, Group, Row } from '../../ui'
import type { ItemViewProps } from '../kindView'
import { useOpenDoseForm } from './useOpenDoseForm'

type Medication = Item<'medication'>

const PAST_SHOWN = 5
const MARK_TONES = { now: 'primary', next: 'attention', later: 'neutral' } as const
type Mark = keyof typeof MARK_TONES

const holdsNow = (span: CourseSpan, { state, period, stop }: Taken): boolean =>
  span.type === 'break' ? !!stop : state === 'taken' && span.period.id === period.id

function marksOf(spans: CourseSpan[], taken: Taken, today: Day): Map<CourseSpan, Mark> {
  const real = spans.filter((span) => span.type === 'break' || !span.isOverridden)
  const coming = real.filter(({ from = '' }) => from > today)
  const marks = new Map(coming.map((span, index): [CourseSpan, Mark] => [span, index === 0 ? 'next' : 'later']))
  const present = real.filter((span) => !marks.has(span) && holdsNow(span, taken)).at(-1)
  return present ? marks.set(present, 'now') : marks
}

function SpanRow({
  item,
  span,
  mark,
  today,
}: {
  item: Medication
  span: CourseSpan
  mark?: Mark
  today: Day
}): ReactElement {
  const wordAuthor = useWordAuthor()
  function byline(part: CoursePart, id: string): string | undefined {
    const stamp = enteredBy(item, part, id)
    return stamp && t(part === 'resumes' ? 'dosing.resumedBy' : 'dosing.enteredBy', { who: wordAuthor(stamp.by) })
  }

  const dates = wordSpan(span, today)
  const words =
    span.type === 'dose'
      ? {
          title: wordDosing(span.period),
          subtitle: joinParts(dates, span.isOverridden && t('dosing.overridden'), byline('periods', span.period.id)),
        }
      : {
          title: joinParts(t('dosing.notTaken'), span.stop.reason),
          subtitle: joinParts(
            dates,
            byline('stops', span.stop.id),
            span.stop.resumed && byline('resumes', span.stop.id)
          ),
        }
  const isTaken = span.type === 'dose' && !span.isOverridden
  return (
    <Row
      {...words}
      titleInk={isTaken ? undefined : 'muted'}
      after={mark && <Badge label={t(`dosing.badges.${mark}`)} tone={MARK_TONES[mark]} />}
    />
  )
}

function CorrectButton({ item, today }: { item: Medication; today: Day }): ReactElement {
  const openForm = useOpenDoseForm(item)

  async function correct(): Promise<void> {
    const entries: (Choice<() => void> & { day?: Day })[] = [
      ...periodsOf(item.data).map((period) => ({
        day: period.from,
        title: wordDosing(period),
        subtitle: wordSpan(period, today),
        value: () => openForm('correctDose', period.id),
      })),
      ...stopsOf(item.data).map((stop) => ({
        day: stop.day ?? today,
        title: wordStop(stop, today),
        value: () => openForm('correctStop', stop.id),
      })),
    ]
    entries.sort(({ day: first = '' }, { day: second = '' }) => compareDays(first, second)).reverse()
    const open =
      entries.length > 1
        ? await choose(t('dosing.correct.title'), entries, t('dosing.correct.which'))
        : entries[0]?.value
    open?.()
  }

  return <Button look="plain" label={t('dosing.correct.title')} onPress={correct} />
}

/** A medication's doses and breaks, planned and past, latest first. */
export function DoseList({ item, open, now }: ItemViewProps<'medication'>): ReactElement {
  const today = doseDayOf(now)
  const [pastShown, setPastShown] = useState(PAST_SHOWN)
  const spans = spansToLastDay(item.data)
  const marks = marksOf(spans, takenOn(item.data, today), today)
  const shown = spans.slice(-(spans.filter(({ from = '' }) => from > today).length + pastShown)).reverse()

  return (
    <Group
      heading={t('kinds.medication.fields.periods.label')}
      action={open.canEdit && <CorrectButton item={item} today={today} />}
    >
      {shown.map((span, index) => (
        <SpanRow key={index} item={item} span={span} mark={marks.get(span)} today={today} />
      ))}
      {spans.length > shown.length && (
        <Row
          title={t('dosing.showEarlier')}
          titleInk="primary"
          chevron={false}
          onPress={() => setPastShown(pastShown * 4)}
        />
      )}
    </Group>
  )
}
