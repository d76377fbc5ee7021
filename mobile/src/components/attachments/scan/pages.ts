import { scanFits, scanToPdf } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import type { Images, PickResult, Services } from '../../../device/services'
import { t } from '../../../i18n'
import { ExplainedError } from '../../../i18n/describeError'
import { PDF_TYPE } from '../picking/fileTypes'
import { encodePicture, type Picture } from '../picking/pictures'
import { discardAll } from '../picking/preparing'
import { timedName } from '../picking/sources'
import { jpegUri } from '../pictureUris'

export interface ScanPage extends Picture {
  /** The picture as it was taken. Every rotation starts from it, so repeated rotations do not blur the page. */
  taken: Picture
  quarterTurns: number
}

/** Undefined if the camera was cancelled. The camera's file is deleted at once, and the page is kept in memory. */
export async function pageFrom(images: Images, shot: PickResult): Promise<ScanPage | undefined> {
  if (shot === 'denied') throw new ExplainedError(t('attachments.denied.camera'))
  if (!shot[0]) return undefined
  const taken = await encodePicture(images, shot[0].uri)
    .catch(() => Promise.reject(new ExplainedError(t('attachments.scan.pageFailed'))))
    .finally(() => discardAll(shot))
  return { ...taken, taken, quarterTurns: 0 }
}

export async function turnPage(images: Images, page: ScanPage): Promise<ScanPage> {
  const { taken } = page
  const quarterTurns = (page.quarterTurns + 1) % 4
  const turned = quarterTurns === 0 ? taken : await encodePicture(images, jpegUri(taken.bytes), quarterTurns)
  return { ...turned, taken, quarterTurns }
}

/**
 * `over` when the scan is too large to attach. `full` when one more page as big as its largest would not fit, so that
 * the user is told before photographing it.
 */
export function limitOf(pages: readonly Picture[]): 'full' | 'over' | undefined {
  const jpegs = pages.map(({ bytes }) => bytes).sort((first, second) => second.length - first.length)
  if (!scanFits(jpegs)) return 'over'
  return scanFits([...jpegs, ...jpegs.slice(0, 1)]) ? undefined : 'full'
}

export async function fileOfScan(services: Services, pages: readonly Picture[]): Promise<NewFile> {
  return {
    kind: 'scan',
    fileName: timedName(services, 'scan', 'pdf'),
    mimeType: PDF_TYPE,
    bytes: await scanToPdf(pages.map(({ bytes }) => bytes)),
    thumbnail: pages[0]?.thumbnail,
  }
}
