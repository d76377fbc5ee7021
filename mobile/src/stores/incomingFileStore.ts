import { create } from 'zustand'
import type { PickedFile, Pickers } from '../device/services'

const FILE_ADDRESS = /^(file|content):/i

export interface IncomingFile {
  arrival: number
  /** Absent if it could not be read. */
  file?: PickedFile
}

/** The files that other apps have opened in Tendfold. Each stays until its screen closes. */
export const useIncomingFileStore = create<{ files: IncomingFile[] }>(() => ({ files: [] }))

let arrivals = 0

/** Takes the file that a link names, if it names one. */
export async function receiveFile(pickers: Pickers, url: string): Promise<void> {
  if (!FILE_ADDRESS.test(url)) return
  const file = await pickers.openedFile(url).catch(() => undefined)
  useIncomingFileStore.setState(({ files }) => ({ files: [...files, { arrival: ++arrivals, file }] }))
}

export function dropIncomingFile(dropped: IncomingFile): void {
  useIncomingFileStore.setState(({ files }) => ({ files: files.filter((each) => each !== dropped) }))
  void dropped.file?.discard()
}
