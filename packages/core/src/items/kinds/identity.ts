import { optional } from '../fields'
import { declareKind } from './declare'

/** The relative's legal name and home address. They are in the Medical Log, so that only its members see them. */
export const identity = declareKind(
  { legalName: optional('name'), homeAddress: optional('address') },
  {
    section: 'medical',
    title: [],
    summary: ['legalName', 'homeAddress'],
    filters: { active: () => true },
    check: ({ legalName, homeAddress }) => ((legalName ?? homeAddress) ? {} : { legalName: 'missing' }),
  }
)
