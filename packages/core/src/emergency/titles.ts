import { foldText, type Item } from '../items'

export const PAPER_TYPES = ['medical_directive', 'power_of_attorney'] as const
export type PaperType = (typeof PAPER_TYPES)[number]

const PAPER_TITLES: Partial<Record<string, RegExp>> = {
  medical_directive: /\b(directives?|living will|advance decision|do.not.resuscitate|dnr|dnacpr|[mp]olst)\b/,
  power_of_attorney: /\b(powers?.of.attorney|d?poa|lpa|health.?care proxy)\b/,
}

/**
 * Goes by the title as well as the chosen type, since the form's type starts as "Other" and a living will is easily
 * filed as a will.
 */
export function isPaper({ data }: Item<'document'>, type: string): boolean {
  return data.docType === type || !!PAPER_TITLES[type]?.test(foldText(data.title))
}

export function isDoctor({ data }: Item<'contact'>): boolean {
  return data.category === 'doctor' || (data.category === 'other' && /^(dr|doctor)[. ]/i.test(data.name))
}
