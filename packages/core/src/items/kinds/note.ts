import { required } from '../fields'
import { declareKind } from './declare'
import { LOG_ENTRY_RULES, logEntryFields } from './logEntry'

export const note = declareKind(
  { text: required('notes'), ...logEntryFields },
  { ...LOG_ENTRY_RULES, title: [], summary: ['text'] }
)
