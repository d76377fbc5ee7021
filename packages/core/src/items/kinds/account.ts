import { optional, required } from '../fields'
import { declareKind } from './declare'

export const account = declareKind(
  {
    institution: required('name'),
    accountType: optional('line'),
    accountNumber: required('secret'),
    contactPhone: optional('phone'),
    websiteUrl: optional('website'),
    username: optional('secret'),
    password: optional('secret'),
    notes: optional('notes'),
  },
  { section: 'financial', title: ['institution'], summary: ['accountType'] }
)
