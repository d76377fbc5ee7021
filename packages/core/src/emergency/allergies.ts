import { foldText, memoize, type Item } from '../items'

/** The word "allergy" itself, in the languages that a label is likely to be typed in. */
const ALLERGY_NAMES = [
  ...['allergy', 'allergies', 'allergic', 'allergie', 'allergien', 'allergia', 'alergia', 'alergias', 'alérgica'],
  ...['alérgico', 'alerji', 'uczulenie', 'dị ứng', 'аллергия', 'алергія', 'αλλεργία', 'אלרגיה', 'حساسية', 'آلرژی'],
  ...['एलर्जी', 'アレルギー', '过敏', '過敏', '알레르기'],
].map(foldText)

/** "Allergy", "Drug allergies" and "Allergic to", but not "Allergist" or "Allergy shots". */
const ALLERGY_LABEL = new RegExp(`^(\\S+ )?(${ALLERGY_NAMES.join('|')})($| ?[^\\p{L}\\s]| (to|and)\\b)`, 'u')

/** Whether the family filed the fact as an allergy. Only this takes away the warning that none is recorded. */
export const isLabelledAllergy = memoize(({ data }: Item<'emergencyFact'>): boolean =>
  ALLERGY_LABEL.test(foldText(data.label))
)

const ALLERGY_STEMS = [
  ...['allerg', 'alerg', 'alerj', 'uczul', 'dị ứng', 'аллерг', 'алерг', 'αλλεργ', 'אלרג', 'حساسي', 'آلرژ', 'एलर्जी'],
  ...['アレルギ', '过敏', '過敏', '알레르기', '알러지', 'anaphyla', 'anafila', 'nkda'],
].map(foldText)

/** These count only in a label. In the details they are often a condition, as "Glucose intolerance" is. */
const REACTION_STEMS = ['intoleran', 'unverträglich', 'adverse', 'reaction', 'sensitivit'].map(foldText)

/** A guess from words. It may bring a fact forward, and must never hide one or take away a warning. */
export const mentionsAllergy = memoize(({ data }: Item<'emergencyFact'>): boolean => {
  const label = foldText(data.label)
  const text = `${label}\n${foldText(data.value)}`
  return ALLERGY_STEMS.some((stem) => text.includes(stem)) || REACTION_STEMS.some((stem) => label.includes(stem))
})
