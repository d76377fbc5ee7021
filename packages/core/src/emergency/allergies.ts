import { foldText, memoize, type Item } from '../items'

/** No list knows every word for an allergy, so a fact that it misses must still be shown, and nothing denied. */
const ALLERGY_WORDS = [
  ...['allerg', 'alerg', 'alerj', 'uczul', 'dị ứng', 'аллерг', 'алерг', 'αλλεργ', 'אלרג', 'حساسي', 'آلرژ', 'एलर्जी'],
  ...['アレルギ', '过敏', '過敏', '알레르기', '알러지', 'anaphyla', 'anafila', 'intoleran', 'unverträglich'],
  ...['adverse', 'reaction', 'sensitivit', 'nkda'],
].map(foldText)

export const speaksOfAllergy = memoize(({ data }: Item<'emergencyFact'>): boolean => {
  const text = foldText(`${data.label}\n${data.value}`)
  return ALLERGY_WORDS.some((word) => text.includes(word))
})
