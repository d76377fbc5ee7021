import { required } from '../fields'
import { declareKind } from './declare'

export const emergencyFact = declareKind(
  { label: required('line'), value: required('notes') },
  { section: 'medical', title: ['label'], summary: ['value'], filters: { active: () => true } }
)
