export { mailAddress, siteAddress, textableNumbers } from './addresses'
export * from './assignees'
export * from './content'
export { dialableNumbers, dialAddress } from './dialing'
export { enteredBy, isDoseDisputed, recentChangeOf } from './doseMarks'
export {
  checkItem,
  differingFields,
  formFieldsOf,
  itemDataOf,
  itemDraftOf,
  patchFromCopy,
  revisedData,
  type ItemDraft,
} from './draft'
export { dueOf, storeDue, type Due, type DueDraft, type StoredDue } from './due'
export type { FieldProblem, FieldType, TextType } from './fields'
export * from './firstPart'
export * from './groupBy'
export * from './item'
export * from './kinds'
export { readNumbers, writeNumbers, type LabelledNumber } from './labelledNumbers'
export { withPickedContact, type PickedContact } from './pickedContact'
export * from './lists'
export {
  keptLogEntries,
  logEntriesOf,
  MEASURE_UNITS,
  measureOf,
  MEASURES,
  readingTables,
  tableKeyOf,
  type LogEntry,
  type Measure,
  type ReadingTable,
} from './logEntries'
export { appointmentTitlesWith, prescribedBy } from './references'
export {
  foldText,
  holdsEveryWord,
  holdsWord,
  joinWords,
  queryWords,
  searchable,
  type QueryWord,
  type Searchable,
} from './matching'
export * from './memoize'
export * from './merge'
export * from './sameValue'
export { createItemSearch, itemTexts, linkedNames, searchedFields, type WordChoice } from './search'
export * from './structure'
export {
  change,
  putBack,
  type AgreedId,
  type Attach,
  type Change,
  type Edit,
  type NewFile,
  type Put,
  type Saved,
} from './edits'
export * from './kinds/appointment'
export * from './kinds/importFingerprints'
export * from './kinds/dates'
export type { Person, Progress } from './kinds/turn'
export { linkRuns } from './textLinks'
export * from './timesDraft'
export * from './typeRules'
export * from './upgrade'
export { idUnder, turnIdOf, visitRecordId } from './childIds'
export { ownWordsIn } from './ownWords'
export * from './restored'
