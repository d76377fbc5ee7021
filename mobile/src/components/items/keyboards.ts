import type { TextType } from '@tendfold/core/items'
import type { InputProps } from '../ui'

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const

export const KEYBOARDS: Record<TextType, Partial<InputProps>> = {
  line: {},
  // Autocorrect would turn a drug or a surname into some other word.
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  address: { multiline: true, autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  email: { ...AS_TYPED, inputMode: 'email' },
  website: { ...AS_TYPED, inputMode: 'url' },
}
