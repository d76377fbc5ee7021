import { choice, optional, required } from '../fields'
import { declareKind } from './declare'

export const document = declareKind(
  {
    title: required('line'),
    docType: choice(['will', 'insurance', 'power_of_attorney', 'medical_directive', 'identity', 'other'], 'other'),
    issuedDate: optional('day'),
    expiryDate: { ...optional('day'), isFolded: true },
    originalLocation: optional('line'),
    notes: optional('notes'),
  },
  {
    section: 'documents',
    title: ['title'],
    summary: ['docType', 'issuedDate'],
    check: ({ issuedDate, expiryDate }) =>
      issuedDate && expiryDate && expiryDate < issuedDate ? { expiryDate: 'expiryBeforeIssue' } : {},
  }
)
