import {
  attachmentsOf,
  conflictCopiesOf,
  doseDayOf,
  isDoseDisputed,
  isReady,
  itemsOfType,
  sortedItems,
  spansOf,
  takenOn,
  UNLOADED_CONTENT,
  unreadableItems,
  type Item,
  type KindName,
  type SectionContent,
} from '../items'
import { compareDays, wallClockAt, type Day } from '../time'
import { isLabelledAllergy, mentionsAllergy } from './allergies'
import { isDoctor, isPaper, PAPER_TYPES, type PaperType } from './titles'

/** What a hospital asks about. */
export type Topic = 'allergy' | 'medication' | 'emergencyContact' | 'doctor' | 'identity' | 'insurance' | PaperType

/** How far a block of the summary can be relied on. */
export interface Completeness {
  /** `partial`: still being decrypted, or not all downloaded. */
  held: 'notShared' | 'partial' | 'whole'
  unreadable: number
  /**
   * The topics on which nothing is recorded. Empty if any of the section is unread, since they might be in that part.
   */
  unrecorded: Topic[]
}

export interface Block<Line> extends Completeness {
  lines: Line[]
}

export interface SummaryLine<Name extends KindName> {
  item: Item<Name>
  hasConflictCopy: boolean
}

/** `isAllergy` goes by the label that the family gave it. `mentionsAllergy` is a wider guess from its words. */
export type FactLine = SummaryLine<'emergencyFact'> & { isAllergy: boolean; mentionsAllergy: boolean }
/** A stopped one is listed only while a conflict copy says that it is still taken. */
export type MedicationLine = SummaryLine<'medication'> & {
  state: 'taken' | 'notStarted' | 'stopped'
  day: Day
  isDisputed: boolean
}
export type PaperLine = SummaryLine<'document'> & { files: Item<'attachment'>[] }

export function completenessOf(content: SectionContent | undefined, recorded: [Topic, boolean][]): Completeness {
  if (!content) return { held: 'notShared', unreadable: 0, unrecorded: [] }
  const unreadable = unreadableItems(content).length
  const lacking = isReady(content) && unreadable === 0 ? recorded.filter(([, isThere]) => !isThere) : []
  return { held: isReady(content) ? 'whole' : 'partial', unreadable, unrecorded: lacking.map(([topic]) => topic) }
}

/** Lists an item if it or any conflict copy of it `belongs`, because nobody has yet said which version is right. */
export function linesOf<Name extends KindName>(
  kind: Name,
  belongs: (item: Item<Name>) => boolean,
  content = UNLOADED_CONTENT
): SummaryLine<Name>[] {
  return sortedItems(content, kind).flatMap((item) => {
    const copies = conflictCopiesOf<Name>(content, item)
    return belongs(item) || copies.some(belongs) ? { item, hasConflictCopy: copies.length > 0 } : []
  })
}

/** Every emergency fact, allergies first. Here and below, a section that is not shared is undefined. */
export function summarizeFacts(medical: SectionContent | undefined): Block<FactLine> {
  const urgencyOf = (line: FactLine): number => Number(line.isAllergy) + Number(line.mentionsAllergy)
  const lines = linesOf('emergencyFact', () => true, medical)
    .map((line) => ({ ...line, isAllergy: isLabelledAllergy(line.item), mentionsAllergy: mentionsAllergy(line.item) }))
    .sort((first, second) => urgencyOf(second) - urgencyOf(first))
  return { ...completenessOf(medical, [['allergy', lines.some(({ isAllergy }) => isAllergy)]]), lines }
}

/**
 * The day on which the medication list last changed: by an edit, a deletion, or the arrival of a planned change.
 */
function lastChangeOf(medical: SectionContent, now: number, timeZone: string): Day | undefined {
  const medications = itemsOfType(medical, 'medication')
  const edits = [...medications, ...itemsOfType(medical, 'medicationDeleted')]
  if (!isReady(medical) || edits.length === 0) return undefined
  const lastEdit = edits.reduce((latest, { editedAt }) => Math.max(latest, editedAt), 0)
  // Another phone's clock may run ahead.
  let latest = wallClockAt(Math.min(lastEdit, now), timeZone).day
  const today = doseDayOf(wallClockAt(now, timeZone))
  for (const span of medications.flatMap(({ data }) => spansOf(data))) {
    if (!span.from || span.from > today || (span.type === 'dose' && span.isOverridden)) continue
    const day = span.type === 'break' ? span.stop.day : span.from
    if (day && day > latest) latest = day
  }
  return latest
}

export function summarizeMedications(
  medical: SectionContent | undefined,
  now: number,
  timeZone: string
): Block<MedicationLine> & { lastChanged?: Day } {
  const day = doseDayOf(wallClockAt(now, timeZone))
  const isActive = ({ data }: Item<'medication'>): boolean => takenOn(data, day).state !== 'stopped'
  const lines = linesOf('medication', isActive, medical).map(({ item, hasConflictCopy }): MedicationLine => {
    const { state } = takenOn(item.data, day)
    const isDisputed = isDoseDisputed(medical ?? UNLOADED_CONTENT, item, day)
    return { item, hasConflictCopy, isDisputed, day, state: state === 'later' ? 'notStarted' : state }
  })
  const lastChanged = medical && lastChangeOf(medical, now, timeZone)
  return { ...completenessOf(medical, [['medication', lines.length > 0]]), lines, lastChanged }
}

/** Emergency contacts, and then the other doctors. */
export function summarizeContacts(directory: SectionContent | undefined): Block<SummaryLine<'contact'>> {
  const isEmergencyContact = ({ data }: Item<'contact'>): boolean => data.emergencyContact === true
  const lines = linesOf('contact', (item) => isEmergencyContact(item) || isDoctor(item), directory)
  lines.sort((first, second) => Number(isEmergencyContact(second.item)) - Number(isEmergencyContact(first.item)))
  const completeness = completenessOf(directory, [
    ['emergencyContact', lines.some(({ item }) => isEmergencyContact(item))],
    ['doctor', lines.some(({ item }) => isDoctor(item))],
  ])
  return { ...completeness, lines }
}

/** Directives, and then powers of attorney, each with the latest issued first. */
export function summarizePapers(documents: SectionContent | undefined): Block<PaperLine> {
  const issued = ({ item }: SummaryLine<'document'>): string => item.data.issuedDate ?? ''
  const found = PAPER_TYPES.map((type) => ({
    type,
    papers: linesOf('document', (item) => isPaper(item, type), documents),
  }))
  const lines = found
    .flatMap(({ papers }) => papers.sort((first, second) => compareDays(issued(second), issued(first))))
    .map((line) => ({ ...line, files: attachmentsOf(documents ?? UNLOADED_CONTENT, line.item.id) }))
  const recorded = found.map(({ type, papers }): [Topic, boolean] => [type, papers.length > 0])
  // One paper can be both.
  const eachOnce = new Map(lines.map((line) => [line.item.id, line]))
  return { ...completenessOf(documents, recorded), lines: [...eachOnce.values()] }
}
