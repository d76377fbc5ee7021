import type { KindName } from '@tendfold/core/items'
import { contactView } from './directory/contactView'
import { documentView } from './documents/documentView'
import { bankAccountView } from './financial/bankAccountView'
import type { KindView } from './kindView'
import { factView } from './medical/factView'
import { medicationView } from './medical/medicationView'
import { taskView } from './tasks/taskView'

const VIEWS: { [Name in KindName]: KindView<Name> } = {
  contact: contactView,
  emergencyFact: factView,
  medication: medicationView,
  account: bankAccountView,
  task: taskView,
  document: documentView,
}

/** Hand the view only items of that kind. */
export function viewOf(kind: KindName): KindView<KindName> {
  return VIEWS[kind] as KindView<KindName>
}
