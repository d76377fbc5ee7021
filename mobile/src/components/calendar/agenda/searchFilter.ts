import type { OccurrenceFilter } from '@tendfold/core/calendar'

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

export function searchFilter(query: string): OccurrenceFilter | undefined {
  if (query === '') return undefined
  const words = fold(query).split(/\s+/)
  return ({ details: { title, location, notes } }) => {
    const text = fold([title, location, notes].join('\n'))
    return words.every((word) => text.includes(word))
  }
}
