import type { File } from 'expo-file-system'

/** On Android the module ignores how much the system took, so a full phone would leave a short file and no error. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes)
  if (file.size !== bytes.length) throw new Error('Only part of the file was written')
}
