import { choice, optional, required } from '../fields'
import { DAY_MINUTES } from './dates'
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
    dates: ({ expiryDate }) =>
      expiryDate === undefined
        ? undefined
        : {
            sort: 'expiry',
            due: { day: expiryDate },
            settles: 'never',
            noticeDays: 30,
            reminderMinutes: [30 * DAY_MINUTES, 7 * DAY_MINUTES],
            ringsFor: 'editors',
          },
    check: ({ issuedDate, expiryDate }) =>
      issuedDate && expiryDate && expiryDate < issuedDate ? { expiryDate: 'expiryBeforeIssue' } : {},
  }
)
