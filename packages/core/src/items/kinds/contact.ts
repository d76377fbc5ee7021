import { choice, flag, optional, phoneNumbers, required } from '../fields'
import { declareKind } from './declare'

export const contact = declareKind(
  {
    name: required('name'),
    category: choice(
      ['doctor', 'therapist', 'pharmacy', 'home_aide', 'financial_advisor', 'neighbor', 'family_friend', 'other'],
      'other'
    ),
    relationship: optional('line'),
    emergencyContact: flag(false),
    organization: optional('name'),
    phone: phoneNumbers,
    email: optional('email'),
    address: optional('address'),
    notes: optional('notes'),
  },
  { section: 'directory', title: ['name'], summary: ['relationship', 'category', 'organization'] }
)
