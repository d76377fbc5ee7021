import { layOutSheet, type Sheet } from '@tendfold/core/export'
import { UNLOADED_CONTENT, type Item, type SectionContent, type SectionKind } from '@tendfold/core/items'
import { pagesOfScan, paperFor } from '@tendfold/core/pdf'
import type { Relative } from '@tendfold/core/vault'
import { useRef, useState } from 'react'
import type { JpegOptions } from '../../device/services'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'
import { jpegUri } from '../attachments/pictureUris'
import type { SheetSource } from './parts'

/** About 300 dots an inch at half the width of a page. */
const PRINTED_CARD: JpegOptions = { maxSide: 1100, quality: 0.8 }

export interface PrintSource extends SheetSource {
  calendar: SectionContent
  readPictures(file: Item<'attachment'>): Promise<string[]>
}

interface Printing {
  isBusy: boolean
  /** Why the last try failed, in words. */
  problem: string | undefined
  /** Waits until `sections` are decrypted, words the sheet from them, and opens the system's print dialog. */
  print(sections: SectionKind[], describe: (source: PrintSource) => Sheet | Promise<Sheet>): Promise<void>
}

export function usePrint(relative: Relative): Printing {
  const vault = useVault()
  const services = useServices()
  const [isBusy, setBusy] = useState(false)
  const [problem, setProblem] = useState<string>()
  // The system takes one job at a time, and a second tap can come before `isBusy` is drawn.
  const isRunning = useRef(false)

  async function readPictures(file: Item<'attachment'>): Promise<string[]> {
    const bytes = await vault.readFile(file, 'file')
    const uris: string[] = []
    for (const jpeg of file.data.kind === 'scan' ? await pagesOfScan(bytes) : [bytes]) {
      uris.push(jpegUri((await services.images.toJpeg(jpegUri(jpeg), PRINTED_CARD)).bytes))
    }
    return uris
  }

  async function sourceOf(sections: SectionKind[]): Promise<PrintSource> {
    await Promise.all(sections.flatMap((kind) => relative.sections[kind] ?? []).map(({ id }) => vault.load(id)))
    const { contents } = vault.store.getState()
    const contentOf = (kind: SectionKind): SectionContent =>
      contents[relative.sections[kind]?.id ?? ''] ?? UNLOADED_CONTENT
    return {
      relative,
      medical: contentOf('medical'),
      directory: contentOf('directory'),
      documents: contentOf('documents'),
      calendar: contentOf('calendar'),
      now: services.clock.now(),
      readPictures,
    }
  }

  return {
    isBusy,
    problem,
    async print(sections, describe) {
      if (isRunning.current) return
      isRunning.current = true
      setBusy(true)
      setProblem(undefined)
      try {
        const sheet = await describe(await sourceOf(sections))
        const { html, paper } = layOutSheet(sheet, paperFor(services.region().country))
        await services.outside.print(html, paper)
      } catch (error) {
        setProblem(error instanceof ExplainedError ? error.message : t('printing.failed'))
      } finally {
        isRunning.current = false
        setBusy(false)
      }
    },
  }
}
