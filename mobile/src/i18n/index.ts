import { createInstance } from 'i18next'
import { isolate } from './direction'
import * as translation from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

const i18n = createInstance()
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...translation } } },
  initAsync: false,
  // React Native draws text as text. Whatever builds HTML escapes for itself.
  interpolation: { escape: isolate },
})

export const t = i18n.t
