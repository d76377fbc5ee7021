import { itemDraftOf, revisedData, spansOf, takenOn, type ItemData, type ItemDraft } from '..'

export type Pill = ItemData<'medication'>

export const jan = (day: number) => `2027-01-${String(day).padStart(2, '0')}`
export const feb = (day: number) => jan(day).replace('-01-', '-02-')

export const saved = (pill: object, patch: object): Pill => JSON.parse(JSON.stringify({ ...pill, ...patch }))

export const typedInto = (pill: Pill | undefined, typed: ItemDraft) =>
  revisedData('medication', pill, { ...itemDraftOf('medication', pill), ...typed }, jan(1))

export const newPill = (typed: ItemDraft) => saved({}, typedInto(undefined, { name: 'Warfarin', ...typed }))

/** "taken 5 mg". */
export function shownOn(pill: object, day: string) {
  const { state, period } = takenOn(pill as Pill, day)
  return `${state} ${period.dose}`
}

/** "5 mg 01-01..01-15", "break 01-15..". A dose that is overridden is in brackets. */
export function historyOf(pill: object) {
  return spansOf(pill as Pill).map((span) => {
    const what = span.type === 'break' ? 'break' : span.isOverridden ? `(${span.period.dose})` : span.period.dose
    return `${what} ${span.from?.slice(5) ?? ''}..${span.until?.slice(5) ?? ''}`
  })
}
