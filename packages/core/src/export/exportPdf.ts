import type { Item } from '../items'
import type { Paper, PdfCipher, Printer } from '../pdf'
import type { Binder } from '../pdf/binder'
import { headingsHtml, reportHtml } from './layout'
import { normalizePassword, checkPassword } from './password'
import type { Omission, Report, ReportFile, ReportWords } from './report'

/** The PDF is put together in memory, which takes several times its size. */
export const MAX_EXPORT_MEGABYTES = 60
const MEGABYTE = 1024 * 1024
/** A photo above this size is shrunk first, so that the PDF takes less memory to make and is small enough to send. */
const LARGE_PHOTO_BYTES = 400 * 1024

export class ExportTooLarge extends Error {
  constructor(readonly megabytes: number) {
    super('The attachments are too large for one PDF')
  }
}

export type ExportStep = { name: 'files'; number: number; total: number } | { name: 'printing' | 'protecting' }

export interface ExportJob {
  report: Report
  words: ReportWords
  password: string
  paper: Paper
  /** A file that is not chosen is only named. */
  isChosen(attachment: Item<'attachment'>): boolean
  printer: Printer
  loadCipher(): Promise<PdfCipher>
  readFile(attachment: Item<'attachment'>): Promise<Uint8Array>
  /** Scales a photo down to the size that a page can show. */
  shrinkPhoto(jpeg: Uint8Array): Promise<Uint8Array>
  /** Awaited before each step. Reject to stop the export. */
  beforeStep(step: ExportStep): Promise<void>
}

export interface ExportedPdf {
  bytes: Uint8Array
  pages: number
  files: ReportFile[]
}

export function attachmentsIn({ sections }: Report): Omit<ReportFile, 'fate'>[] {
  const entries = sections.flatMap(({ groups }) => groups).flatMap((group) => group.entries)
  return entries.flatMap(({ title, files }) => files.map((attachment) => ({ attachment, owner: title })))
}

/** How much of the limit these take, rounded up. */
export function megabytesOf(attachments: Item<'attachment'>[]): number {
  const bytes = attachments.reduce((sum, { data }) => sum + (data.kind === 'file' ? 0 : data.file.sizeBytes), 0)
  return Math.ceil(bytes / MEGABYTE)
}

async function append(binder: Binder, attachment: Item<'attachment'>, job: ExportJob): Promise<Omission | 'added'> {
  const { kind } = attachment.data
  if (kind === 'file') return 'otherType'
  const bytes = await job.readFile(attachment).catch(() => undefined)
  if (!bytes) return 'notHere'
  try {
    if (kind !== 'photo') return await binder.appendPdf(bytes)
    binder.appendPhoto(bytes.length > LARGE_PHOTO_BYTES ? await job.shrinkPhoto(bytes) : bytes)
    return 'added'
  } catch {
    return 'damaged'
  }
}

/** The report and its attachments as one AES-256 PDF, in memory. */
export async function exportPdf(job: ExportJob): Promise<ExportedPdf> {
  const { report, words, password, paper, isChosen, printer, beforeStep } = job
  if (checkPassword(password, password).password) throw new Error('The password cannot protect a PDF')
  const wanted = attachmentsIn(report)
  const chosen = wanted.map(({ attachment }) => attachment).filter(isChosen)
  const megabytes = megabytesOf(chosen)
  if (megabytes > MAX_EXPORT_MEGABYTES) throw new ExportTooLarge(megabytes)

  // The library is large, and most launches never need it.
  const { Binder } = await import('../pdf/binder')
  const binder = new Binder(paper, await job.loadCipher())
  // Attachments are added before the text is printed, because the text says which of them could not be included.
  const files: ReportFile[] = []
  let tried = 0
  let added = 0
  for (const file of wanted) {
    if (!isChosen(file.attachment)) {
      files.push({ ...file, fate: 'notChosen' })
      continue
    }
    await beforeStep({ name: 'files', number: ++tried, total: chosen.length })
    const outcome = await append(binder, file.attachment, job)
    files.push({ ...file, fate: outcome === 'added' ? ++added : outcome })
  }

  await beforeStep({ name: 'printing' })
  await binder.prependPrinted(await printer.toPdf(reportHtml(report, files, words, paper), paper))
  const headings = await printer.toPdf(headingsHtml(report, files, words, paper), paper)
  const pages = await binder.addHeadingsAndNumbers(headings, words.page)

  await beforeStep({ name: 'protecting' })
  return { bytes: await binder.seal(normalizePassword(password), words.maker), pages, files }
}
