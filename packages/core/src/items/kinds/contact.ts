import { choice, optional, required } from '../fields'
import { declareKind } from './declare'

export const contact = declareKind(
  {
    name: required('name'),
    category: choice(['doctor', 'therapist', 'financial_advisor', 'neighbor', 'family_friend', 'other'], 'other'),
    organization: optional('name'),
    phone: optional('phone'),
    email: optional('email'),
    address: optional('address'),
    notes: optional('notes'),
  },
  { section: 'directory', title: ['name'], summary: ['category', 'organization'] }
)
