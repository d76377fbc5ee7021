import { exportPdf, ExportTooLarge, MAX_EXPORT_MEGABYTES } from '@tendfold/core/export'
import type { ExportJob, Report, ReportFile, ReportWords } from '@tendfold/core/export'
import { paperFor } from '@tendfold/core/pdf'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative, Vault } from '@tendfold/core/vault'
import type { JpegOptions, PlainFile, Services } from '../../device/services'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'
import { joinParts } from '../../i18n/format'
import { PDF_TYPE } from '../attachments/picking/fileTypes'
import { jpegUri } from '../attachments/pictureUris'
import { describeProfile, type ReportChoices } from './describeProfile'

export interface ExportChoices extends ReportChoices {
  withFiles: boolean
  /** The ids of the attachments that the user unticked. */
  filesLeftOut: string[]
  password: string
  repeated: string
}

export interface FinishedExport {
  file: PlainFile
  pages: number
  /** What the user asked for and did not get. */
  missing: { name: string; reason: string }[]
}

/** About 200 dots an inch inside a page's margins. */
const PRINTED_PHOTO: JpegOptions = { maxSide: 1800, quality: 0.7 }

const WORDS: ReportWords = {
  maker: t('common.appName'),
  omittedFile: t('report.omittedFile'),
  omittedFiles: t('report.omittedFiles'),
  fate: (fate) => (typeof fate === 'number' ? t('report.attachment', { number: fate }) : t(`report.omissions.${fate}`)),
  page: (page, pages) => t('report.page', { page, pages }),
}

function missingFrom({ sections }: Report, files: ReportFile[]): FinishedExport['missing'] {
  const omitted = files.filter(({ fate }) => typeof fate !== 'number' && fate !== 'notChosen')
  return [
    ...sections.flatMap(({ title, gaps }) => gaps.map((reason) => ({ name: title, reason }))),
    ...omitted.map(({ attachment, owner, fate }) => ({
      name: attachment.data.fileName,
      reason: joinParts(owner, WORDS.fate(fate)),
    })),
  ]
}

function explain(error: unknown): never {
  if (error instanceof ExportTooLarge) {
    throw new ExplainedError(t('exporting.tooLarge', { megabytes: error.megabytes, most: MAX_EXPORT_MEGABYTES }))
  }
  throw error instanceof ExplainedError ? error : new ExplainedError(t('exporting.failed'), { cause: error })
}

export async function makeExport(
  { vault, services, relative }: { vault: Vault; services: Services; relative: Relative },
  choices: ExportChoices,
  beforeStep: ExportJob['beforeStep']
): Promise<FinishedExport> {
  const needed = [...choices.sections, 'directory' as const].flatMap((kind) => relative.sections[kind] ?? [])
  await Promise.all(needed.map(({ id }) => vault.load(id)))
  const now = services.clock.now()
  const report = describeProfile(relative, vault.store.getState().contents, choices, now)
  const { bytes, pages, files } = await exportPdf({
    report,
    words: WORDS,
    password: choices.password,
    isChosen: ({ id }) => choices.withFiles && !choices.filesLeftOut.includes(id),
    paper: paperFor(services.region().country),
    printer: services.printer,
    loadCipher: services.loadPdfCipher,
    readFile: (attachment) => vault.readFile(attachment, 'file'),
    shrinkPhoto: async (jpeg) => (await services.images.toJpeg(jpegUri(jpeg), PRINTED_PHOTO)).bytes,
    beforeStep,
  }).catch(explain)

  // A file's name is not encrypted, so it names no person.
  const [first, second] = report.sections
  const what = first && !second ? first.title : t('report.several')
  const name = t('report.fileName', { what, day: wallClockAt(now, relative.timeZone).day })
  return { file: { name, mimeType: PDF_TYPE, bytes }, pages, missing: missingFrom(report, files) }
}
