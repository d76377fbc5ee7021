import type { TextType } from '@tendfold/core/items'
import { Platform } from 'react-native'
import type { InputProps } from '../ui'

export const AS_TYPED = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const

export const KEYBOARDS: Record<TextType, Partial<InputProps>> = {
  line: {},
  // Autocorrect would turn a drug or a surname into some other word.
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  address: { multiline: true, autoCapitalize: 'words' },
  // The iOS dial pad has no letters for "ext. 3". Android lacks the other keyboard, and would open on its letters.
  phone: { ...AS_TYPED, keyboardType: Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation' },
  email: { ...AS_TYPED, inputMode: 'email' },
  website: { ...AS_TYPED, inputMode: 'url' },
}
