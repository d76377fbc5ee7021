import { MAX_FILE_BYTES } from '@tendfold/api'
import { VaultError } from '@tendfold/core/vault'
import { expect, it } from 'vitest'
import { storedName } from '../picking/fileTypes'
import { encodePortrait, MAX_PORTRAIT_CHARACTERS } from '../picking/pictures'
import { attachPicked } from '../picking/preparing'
import { bytesOf, destination, images, picked } from './picked'

async function attach(files, target = destination()) {
  const problems = await attachPicked(images, files, target)
  for (const file of files) expect(file.discard).toHaveBeenCalledOnce()
  return { problems, files: target.files }
}

it.each([
  ['IMG_1.HEIC', '4000x3000', undefined, 'photo', 'IMG_1.jpg', 'image/jpeg'],
  ['label', '40x30', 'image/png', 'photo', 'label.jpg', 'image/jpeg'],
  ['Will.PDF', '\n%PDF-1.4\nstartxref\n9\n%%EOF', undefined, 'pdf', 'Will.pdf', 'application/pdf'],
  ['Results 3.14', '%PDF-1.7\nstartxref\n9\n%%EOF', undefined, 'pdf', 'Results 3.14.pdf', 'application/pdf'],
  ['papers.zip', 'PK %PDF-1.7', 'application/zip', 'file', 'papers.zip', 'application/zip'],
  ['fax.tiff', '40x30', 'image/tiff', 'file', 'fax.tiff', 'image/tiff'],
])('stores %s as what it is', async (name, content, pickedType, kind, fileName, mimeType) => {
  expect(await attach([picked(name, content, pickedType)])).toMatchObject({
    problems: [],
    files: [{ kind, fileName, mimeType }],
  })
})

it.each([
  ['4000x3000', '2582x1937', '480x360'],
  ['1000x4800', '1000x4800', '100x480'],
])('encodes a picture of %s anew, large enough to read, and never keeps its bytes', async (size, full, small) => {
  const photo = picked('a.jpg', size)
  expect((await attach([photo])).files).toMatchObject([{ bytes: bytesOf(full), thumbnail: bytesOf(small) }])
  expect(photo.read).not.toHaveBeenCalled()
})

it('names each refused file and its cause, and keeps the others', async () => {
  const huge = { ...picked('film.mov', 'x'), sizeBytes: MAX_FILE_BYTES + 1 }
  const { problems, files } = await attach(
    [
      huge,
      { ...picked('largest.bin', 'x'), sizeBytes: MAX_FILE_BYTES },
      picked('blank.txt', ''),
      picked('page.pdf', '<html>'),
      picked('cut.pdf', '%PDF-1.7\n1 0 obj'),
      picked('broken.jpg', 'text'),
      { ...picked('lost.txt', 'x'), read: () => Promise.reject(new Error('Gone')) },
      picked('last.txt', 'x'),
      picked('extra.txt', 'x'),
    ],
    destination(2)
  )
  expect(files.map(({ fileName }) => fileName)).toEqual(['largest.bin', 'last.txt'])
  expect(problems.map(({ message }) => message)).toEqual(
    [
      /film.mov.*25 MB/,
      /blank.txt.*empty/,
      /page.pdf.*PDF but is not/,
      /cut.pdf.*is incomplete/,
      /broken.jpg.*not a picture/,
      /lost.txt.*could not be read/,
      /extra.txt.*20 attachments/,
    ].map((pattern) => expect.stringMatching(pattern))
  )
  expect(huge.read).not.toHaveBeenCalled()
})

it('holds on to a file that could not be stored', async () => {
  const full = { ...destination(), add: () => Promise.reject(new VaultError('storageFailed')) }
  expect((await attach([picked('a.txt', 'words')], full)).problems).toMatchObject([
    { message: expect.stringMatching(/a.txt.*may be full/), file: { bytes: bytesOf('words') } },
  ])
})

it.each([
  ['two\nlines\u202e.txt ', 'twolines.txt'],
  ['.pdf', 'file.pdf'],
  ['遺言書.docx', '遺言書.docx'],
  [`${'𠮷'.repeat(300)}.txt`, `${'𠮷'.repeat(120)}.txt`],
])('makes a name fit to show (%#)', (name, stored) => {
  expect(storedName(name)).toBe(stored)
})

it.each([0.1, 0.5, 2])('fits a portrait of %d bytes a pixel in half a record', async (density) => {
  const noisy = { toJpeg: async (_uri, { maxSide }) => ({ bytes: new Uint8Array(maxSide ** 2 * density) }) }
  const { length } = await encodePortrait(noisy, 'photo')
  expect(length).toBeLessThanOrEqual(MAX_PORTRAIT_CHARACTERS)
  expect(length).toBeGreaterThan(MAX_PORTRAIT_CHARACTERS / 2)
})
