import type { File } from 'expo-file-system'

/** Checks the size after writing: on a full Android phone, the module leaves a short file and reports no error. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes)
  if (file.size !== bytes.length) throw new Error('Only part of the file was written')
}
