import type { TextType } from '@tendfold/core/items'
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
  // The dial pad has no letters for "ext. 3".
  phone: { ...AS_TYPED, keyboardType: 'numbers-and-punctuation' },
  email: { ...AS_TYPED, inputMode: 'email' },
  website: { ...AS_TYPED, inputMode: 'url' },
}
