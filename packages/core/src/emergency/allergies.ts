import { foldText, memoize, type Item } from '../items'

/**
 * Words that suggest an allergy. The list cannot be complete, so never use it to hide a fact, or to say that the
 * relative has no allergies.
 */
const ALLERGY_WORDS = [
  ...['allerg', 'alerg', 'alerj', 'uczul', 'dị ứng', 'аллерг', 'алерг', 'αλλεργ', 'אלרג', 'حساسي', 'آلرژ', 'एलर्जी'],
  ...['アレルギ', '过敏', '過敏', '알레르기', '알러지', 'anaphyla', 'anafila', 'intoleran', 'unverträglich'],
  ...['adverse', 'reaction', 'sensitivit', 'nkda'],
].map(foldText)

export const speaksOfAllergy = memoize(({ data }: Item<'emergencyFact'>): boolean => {
  const text = foldText(`${data.label}\n${data.value}`)
  return ALLERGY_WORDS.some((word) => text.includes(word))
})
