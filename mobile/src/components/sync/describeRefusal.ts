import { findOccurrence } from '@tendfold/core/calendar'
import { isTakenOff, type SectionContent } from '@tendfold/core/items'
import type { RefusalNotice, RefusalTarget } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { wordDayAndTime, type ItemLine, type Surroundings } from '../items/describe'
import { describeItem, nameOf, visitDayOf, wordVisitDay } from '../items/describeItem'

interface RefusalWords {
  /** The item, and the visit's date if it is about one. */
  subject: string
  /** What was entered. */
  entered: ItemLine[]
  /** What everyone sees in its place. */
  holding: ItemLine[]
}

const hasLine = (lines: ItemLine[], { label, value }: ItemLine): boolean =>
  lines.some((line) => line.label === label && line.value === value)

function changedLines(before: ItemLine[], after: ItemLine[]): ItemLine[] {
  const cleared = before.filter(({ label }) => !after.some((line) => line.label === label))
  return [...after.filter((line) => !hasLine(before, line)), ...cleared.map((line) => ({ ...line, value: '' }))]
}

export function describeRefusal(
  notice: RefusalNotice,
  { current, parent }: RefusalTarget,
  content: SectionContent,
  surroundings?: Surroundings
): RefusalWords {
  const { item, before } = notice
  const day = visitDayOf(item)
  const visit = parent && day ? findOccurrence(content, parent.id, day) : undefined
  const when = visit ? wordDayAndTime(visit.timing) : wordVisitDay(item)
  const subject = joinParts(nameOf(parent ?? notice.parent ?? current ?? item), when)

  const whole = describeItem(item, surroundings)
  if (!current && !parent) return { subject, entered: whole, holding: [] }
  const changed = before ? changedLines(describeItem(before, surroundings), whole) : []
  const entered = changed.length > 0 ? changed : whole

  const status = isTakenOff(item) ? current && t('notices.notRemoved') : visit && t(`visit.status.${visit.status}`)
  const present = [
    ...(current ? describeItem(current, surroundings) : []),
    ...(status ? [{ label: t('visit.conflict.status'), value: status, secret: false }] : []),
    ...(visit
      ? describeItem({
          ...visit.appointment,
          data: { ...visit.appointment.data, parts: [{ timing: visit.timing, details: visit.details }] },
        })
      : []),
  ]
  const holding = entered.map(
    (line) => present.find(({ label }) => label === line.label) ?? { ...line, value: t('notices.none'), secret: false }
  )
  return { subject, entered, holding: holding.filter((line) => !hasLine(entered, line)) }
}
