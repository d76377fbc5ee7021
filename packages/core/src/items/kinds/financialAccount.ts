import { optional, required } from '../fields'
import { declareKind } from './declare'

export const financialAccount = declareKind(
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

/** With fewer, the last four would be all or nearly all of the number. */
const FEWEST_DIGITS = 7

/** The last four digits, which tell two accounts apart. Undefined for a short number, or one followed by "PIN 4321". */
export function lastFourOf(accountNumber: string): string | undefined {
  const digits =
    accountNumber
      .replace(/[\p{Zs}.\p{Pd}\p{Cf}]/gu, '')
      .split(/\D/)
      .pop() ?? ''
  return digits.length >= FEWEST_DIGITS ? digits.slice(-4) : undefined
}
