import { requireNativeModule } from 'expo'
import type { Clipboard } from './services'

/** The app's own module, in `modules/secret-clipboard`. expo-clipboard can neither mark text nor expire it. */
interface SecretClipboardModule {
  copyAsync(text: string, lifetimeMs: number): Promise<void>
}

export const clipboard: Clipboard = {
  copySecret: async (text, lifetimeMs) =>
    requireNativeModule<SecretClipboardModule>('SecretClipboard').copyAsync(text, lifetimeMs),
}
