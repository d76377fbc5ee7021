import { concatBytes } from '@noble/hashes/utils.js'
import { Unzip, UnzipInflate, unzipSync } from 'fflate'
import { batchStarts, eachPaced } from '../pacing'
import { IcsError, checkIcsSize } from '../problems'

/** Small, since each batch can unpack to a thousand times its size before the limit is checked. */
const BATCH_BYTES = 4 * 1024
/** A Mac adds a hidden "._name.ics" for each file that it packs, which is no calendar. */
const CALENDAR_NAME = /(^|\/)(?!\._)[^/]*\.ics$/i

const isZip = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\u0003\u0004'

async function unpack(zip: Uint8Array): Promise<Uint8Array[]> {
  // Reading only the list of files, which is at the end, throws if the download was cut off.
  unzipSync(zip, { filter: () => false })
  const calendars: Uint8Array[][] = []
  let sizeBytes = 0
  const reader = new Unzip((file) => {
    if (!CALENDAR_NAME.test(file.name)) return
    const chunks: Uint8Array[] = []
    calendars.push(chunks)
    file.ondata = (error, chunk): void => {
      if (error) throw error
      checkIcsSize((sizeBytes += chunk.length))
      chunks.push(chunk)
    }
    file.start()
  })
  reader.register(UnzipInflate)
  await eachPaced(batchStarts(zip.length, BATCH_BYTES), (start) =>
    reader.push(zip.subarray(start, start + BATCH_BYTES), start + BATCH_BYTES >= zip.length)
  )
  return calendars.map((chunks) => concatBytes(...chunks))
}

/** The file itself or, for a .zip such as Google's export, each calendar in it. Rejects with `IcsError`. */
export async function calendarsIn(file: Uint8Array): Promise<Uint8Array[]> {
  checkIcsSize(file.length)
  if (!isZip(file)) return [file]
  const calendars = await unpack(file).catch((error: unknown) => {
    throw error instanceof IcsError ? error : new IcsError('badZip')
  })
  if (calendars.length === 0) throw new IcsError('notACalendar')
  return calendars
}
