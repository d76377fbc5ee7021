import type { KindName } from '@tendfold/core/items'
import { contactView } from './directory/contactView'
import { documentView } from './documents/documentView'
import { bankAccountView } from './financial/bankAccountView'
import { billView } from './financial/billView'
import type { KindView } from './kindView'
import { factView } from './medical/factView'
import { identityView, insuranceView } from './medical/frontDeskViews'
import { noteView, readingView } from './medical/logEntryViews'
import { medicationView } from './medical/medicationView'
import { taskView } from './tasks/taskView'

const VIEWS: { [Name in KindName]: KindView<Name> } = {
  contact: contactView,
  emergencyFact: factView,
  medication: medicationView,
  identity: identityView,
  insurance: insuranceView,
  note: noteView,
  reading: readingView,
  bill: billView,
  account: bankAccountView,
  task: taskView,
  document: documentView,
}

/** The kind's view. The types do not check that it is given only items of that kind, so the caller must. */
export function viewOf(kind: KindName): KindView<KindName> {
  return VIEWS[kind] as KindView<KindName>
}
