import { optional, required } from '../fields'
import { declareKind } from './declare'

/** One health insurance plan. The photos of its card are its attachments. */
export const insurance = declareKind(
  { plan: required('name'), memberNumber: optional('line'), groupNumber: optional('line'), phone: optional('phone') },
  { section: 'medical', title: ['plan'], summary: ['memberNumber', 'groupNumber'], filters: { active: () => true } }
)
