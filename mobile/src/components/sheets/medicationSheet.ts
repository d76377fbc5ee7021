import { summarizeFacts, summarizeMedications, type MedicationLine } from '@tendfold/core/emergency'
import type { Sheet, SheetBlock, SheetCell } from '@tendfold/core/export'
import { takenOn, type Item, type SectionContent, type Taken } from '@tendfold/core/items'
import { addDays, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { wordTitle } from '../items/describe'
import { wordDoseStart, wordDosing, wordRegimen, wordSpan } from '../items/doseWords'
import { linkedContact } from '../items/linkedContact'
import { disputeOf, medicalSheet, present, type SheetSource } from './parts'
import { allergyBlock, otherFactsBlock, unrecordedIn } from './summaryBlocks'

/** Far enough to find the next of a yearly injection. */
const DAYS_SEARCHED = 366

/** "Every 2 days" alone does not tell a nurse whether today is one of them. */
function wordNextDue({ data }: Item<'medication'>, today: Day): string | undefined {
  for (let ahead = 0; ahead <= DAYS_SEARCHED; ahead++) {
    const day = addDays(today, ahead)
    if (takenOn(data, day).doses.length > 0) return t('sheets.medications.next', { day: formatDay(day, 'medium') })
  }
  return undefined
}

/** A line that ends in "½" with "tablet" on the next is easily misread. */
const keepAmountsWhole = (words: string): string => words.replace(/(\p{N}) (?=\p{L})/gu, '$1\u00a0')

function wordState({ state, startsOn }: Taken): string | undefined {
  if (state === 'stopped') return t('itemLists.filters.stopped')
  return startsOn && t('sheets.medications.notUntil', { day: formatDay(startsOn, 'medium') })
}

/** A sheet hangs for weeks, so it tells every planned change with its full date, and never says "tomorrow". */
function regimenCell(medical: SectionContent, { item, day, isDisputed }: MedicationLine): SheetCell {
  const taken = takenOn(item.data, day)
  const { period, planned, lastDay } = taken
  const details = present(
    period.from === day && period.fromTime && wordSpan(period),
    ...planned.map((next) => t('sheets.medications.change', { from: wordDoseStart(next), dose: wordDosing(next) })),
    lastDay && t('sheets.medications.lastDay', { day: formatDay(lastDay, 'medium') })
  )
  const dispute = isDisputed ? t('sheets.medications.disputed') : disputeOf(medical, item)
  const regimen = joinParts(wordRegimen(period), period.times?.repeat && wordNextDue(item, day))
  return {
    text: keepAmountsWhole(regimen) || t('sheets.medications.noTime'),
    detail: keepAmountsWhole(details.join('\n')),
    warning: joinParts(wordState(taken), dispute),
  }
}

/** The same medications as the emergency summary lists. */
export function medicationsBlock(
  { relative: { timeZone }, medical, directory, now }: SheetSource,
  { withPrescribers }: { withPrescribers: boolean }
): SheetBlock {
  const medications = summarizeMedications(medical, now, timeZone)
  const day = medications.lastChanged && formatDay(medications.lastChanged, 'medium')
  const labels = (['medicine', 'taken', 'purpose', 'prescriber'] as const).map((name) => t(`sheets.columns.${name}`))
  const percents = withPrescribers ? [28, 38, 17, 17] : [32, 48, 20]
  return {
    heading: day ? t('emergency.medicationsChanged', { day }) : t('emergency.blocks.medications.heading'),
    gaps: unrecordedIn(medications),
    columns: percents.map((percent, index) => ({ label: labels[index], percent })),
    rows: medications.lines.map((line) => [
      { text: wordTitle(line.item, line.day) },
      regimenCell(medical, line),
      { text: line.item.data.purpose ?? '' },
      ...(withPrescribers
        ? [{ text: linkedContact(directory, line.item.data.prescriberContactId)?.data.name ?? '' }]
        : []),
    ]),
  }
}

export function medicationSheet(source: SheetSource, cards?: SheetBlock): Sheet {
  const { medical, relative } = source
  // If no fact is called an allergy, all are printed, since one may say it in other words: "Never give penicillin".
  const lacksAllergy = summarizeFacts(medical).unrecorded.includes('allergy')
  const blocks = [
    allergyBlock(medical, relative.displayName),
    otherFactsBlock(medical, ({ mentionsAllergy }) => mentionsAllergy || lacksAllergy),
    medicationsBlock(source, { withPrescribers: true }),
    ...(cards ? [cards] : []),
  ]
  return medicalSheet(source, { title: t('sheets.medications.title'), blocks })
}
