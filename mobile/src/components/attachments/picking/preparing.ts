import { MAX_FILE_BYTES } from '@tendfold/api'
import { endOfPdf, isPdf } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import type { Images, PickedFile } from '../../../device/services'
import { t } from '../../../i18n'
import { describeError, ExplainedError } from '../../../i18n/describeError'
import type { attachments } from '../../../i18n/en'
import { claimsPdf, claimsPicture, extensionOf, isJpeg, JPEG_TYPE, PDF_TYPE, storedName } from './fileTypes'
import { encodePicture } from './pictures'

/** Where prepared files go: a form, or straight into the vault. */
export interface Destination {
  /** How many more it can hold. */
  room: number
  add(file: NewFile): Promise<void> | void
}

export interface Problem {
  message: string
  /** Set when the file is sound and only storing it failed, so that it can be tried again. */
  file?: NewFile
}

export function refuse(cause: keyof typeof attachments.refusal, { name }: PickedFile): never {
  throw new ExplainedError(t(`attachments.refusal.${cause}`, { name: storedName(name) }))
}

export async function discardAll(files: readonly PickedFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => file.discard()))
}

export function checkSize(picked: PickedFile): void {
  if (picked.sizeBytes > MAX_FILE_BYTES) refuse('tooLarge', picked)
  if (picked.sizeBytes === 0) refuse('empty', picked)
}

async function preparePhoto(images: Images, picked: PickedFile): Promise<NewFile> {
  const picture = await encodePicture(images, picked.uri).catch(() => refuse('notAPicture', picked))
  return { kind: 'photo', fileName: storedName(picked.name, 'jpg'), mimeType: JPEG_TYPE, ...picture }
}

export async function prepare(images: Images, picked: PickedFile): Promise<NewFile> {
  const { name, mimeType } = picked
  checkSize(picked)

  if (claimsPicture(picked) && !claimsPdf(picked)) return preparePhoto(images, picked)

  const bytes = await picked.read().catch(() => refuse('unreadable', picked))
  // A photo that has lost its extension still has its location tag.
  if (isJpeg(bytes) && !claimsPdf(picked)) return preparePhoto(images, picked)
  if (claimsPdf(picked) && !isPdf(bytes)) refuse('notAPdf', picked)
  // Patient portals often hand out a PDF with no extension.
  const isKeptAsPdf = claimsPdf(picked) || (extensionOf(name) === '' && isPdf(bytes))
  if (!isKeptAsPdf) return { kind: 'file', fileName: storedName(name), mimeType, bytes }
  if (endOfPdf(bytes) === undefined) refuse('incomplete', picked)
  return { kind: 'pdf', fileName: storedName(name, 'pdf'), mimeType: PDF_TYPE, bytes }
}

export async function deliver(file: NewFile, destination: Destination): Promise<Problem[]> {
  try {
    await destination.add(file)
    return []
  } catch (error) {
    return [{ file, message: t('attachments.notSaved', { name: file.fileName, reason: describeError(error) }) }]
  }
}

/** Attaches the files one at a time, to spare memory. Each picker's temporary copy is deleted, attached or not. */
export async function attachPicked(images: Images, files: PickedFile[], destination: Destination): Promise<Problem[]> {
  const problems: Problem[] = []
  for (const [index, picked] of files.entries()) {
    try {
      if (index - problems.length >= destination.room) refuse('tooMany', picked)
      problems.push(...(await deliver(await prepare(images, picked), destination)))
    } catch (error) {
      problems.push({ message: describeError(error) })
    }
  }
  await discardAll(files)
  return problems
}
