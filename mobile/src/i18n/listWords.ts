import { t } from '.'

/** "Monday, Wednesday and Friday" */
export function listWords(words: readonly string[]): string {
  const last = words.at(-1) ?? ''
  return words.length > 1 ? t('common.and', { others: words.slice(0, -1).join(', '), last }) : last
}
