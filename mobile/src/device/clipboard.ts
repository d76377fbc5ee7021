import { setStringAsync } from 'expo-clipboard'
import type { Clipboard } from './services'

async function write(text: string): Promise<void> {
  await setStringAsync(text)
}

export const clipboard: Clipboard = { write, clear: () => write('') }
