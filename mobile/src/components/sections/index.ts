import type { KindName } from '@tendfold/core/items'
import { ItemRow } from '../items'
import { contactView } from './directory/contactView'
import { documentView } from './documents/documentView'
import { bankAccountView } from './financial/bankAccountView'
import { billView } from './financial/billView'
import type { KindView } from './kindView'
import { factView } from './medical/factView'
import { medicationView } from './medical/medicationView'
import { taskView } from './tasks/taskView'

const VIEWS: { [Name in KindName]: KindView<Name> } = {
  contact: contactView,
  emergencyFact: factView,
  medication: medicationView,
  identity: { Row: ItemRow, subtitleFields: [] },
  insurance: { Row: ItemRow, subtitleFields: [] },
  note: { Row: ItemRow },
  reading: { Row: ItemRow },
  bill: billView,
  account: bankAccountView,
  task: taskView,
  document: documentView,
}

/** The kind's view. The types do not check that it is given only items of that kind, so the caller must. */
export function viewOf(kind: KindName): KindView<KindName> {
  return VIEWS[kind] as KindView<KindName>
}
