import { scanFits, scanToPdf } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import type { PickResult, Services } from '../../../device/services'
import { t } from '../../../i18n'
import { describeError, ExplainedError } from '../../../i18n/describeError'
import { choose, confirm, type Choice } from '../../overlays'
import { PDF_TYPE } from './fileTypes'
import { encodePicture, type Picture } from './pictures'
import { discardAll } from './preparing'
import { timedName } from './sources'

type Step = 'addPage' | 'finish' | 'discard'

async function withPage({ images }: Services, pages: Picture[], shot: PickResult): Promise<Picture[]> {
  if (shot === 'denied') throw new ExplainedError(t('attachments.denied.camera'))
  if (!shot[0]) return pages
  const page = await encodePicture(images, shot[0].uri)
    .catch(() => Promise.reject(new ExplainedError(t('attachments.scan.pageFailed'))))
    .finally(() => discardAll(shot))
  const longer = [...pages, page]
  if (!scanFits(longer.map(({ bytes }) => bytes))) throw new ExplainedError(t('attachments.scan.full'))
  return longer
}

async function askNextStep(count: number, problem?: string): Promise<Step> {
  const steps: Choice<Step>[] = [
    { value: 'addPage', icon: 'plus', title: t('attachments.scan.addPage') },
    { value: 'finish', icon: 'check', title: t('attachments.scan.finish') },
  ]
  const step = await choose(t('attachments.scan.pages', { count }), steps, problem)
  if (step) return step
  const discard = await confirm({
    title: t('attachments.scan.discardTitle'),
    confirmLabel: t('attachments.scan.discard'),
    cancelLabel: t('attachments.scan.keep'),
    destructive: true,
  })
  return discard ? 'discard' : askNextStep(count)
}

async function fileOf(services: Services, pages: Picture[]): Promise<NewFile> {
  return {
    kind: 'scan',
    fileName: timedName(services, 'scan', 'pdf'),
    mimeType: PDF_TYPE,
    bytes: await scanToPdf(pages.map(({ bytes }) => bytes)),
    thumbnail: pages[0]?.thumbnail,
  }
}

/** Takes pages until the user is done. A step that fails never costs the pages before it. */
export async function scanDocument(services: Services, firstShot: PickResult): Promise<NewFile | undefined> {
  let pages = await withPage(services, [], firstShot)
  let problem: string | undefined
  while (pages.length > 0) {
    const step = await askNextStep(pages.length, problem)
    if (step === 'discard') break
    try {
      if (step === 'finish') return await fileOf(services, pages)
      pages = await withPage(services, pages, await services.pickers.camera())
      problem = undefined
    } catch (error) {
      problem = describeError(error)
    }
  }
  return undefined
}
