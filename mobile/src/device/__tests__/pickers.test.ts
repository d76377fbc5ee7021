import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'
import { beforeEach, expect, it, vi } from 'vitest'
import { pickers } from '../pickers'
import { pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'
import { codedError } from './fakes/reactNative'

vi.mock('expo-crypto', () => import('node:crypto'))
vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }))
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: vi.fn(async () => ({ granted: true })),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  getPendingResultAsync: vi.fn(async () => null),
}))

const bytes = Uint8Array.of(1, 2, 3)

beforeEach(resetDisk)

it.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['photoLibrary', ImagePicker.launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('%s gives nothing when cancelled', async (source, launch) => {
  launch.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await pickers[source]()).toEqual([])
})

it('tells a denied camera from a broken one', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })
  expect(await pickers.camera()).toBe('denied')
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(codedError('ERR_USER_REJECTED_PERMISSIONS'))
  expect(await pickers.camera()).toBe('denied')
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(codedError('ERR_FAILED_TO_WRITE_FILE'))
  await expect(pickers.camera()).rejects.toThrow('WRITE')
})

it('measures a file that has no stated size, and discards only its copy', async () => {
  const original = putOnDisk('/downloads/Will.pdf', bytes)
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => ({
    assets: [{ name: 'Will.pdf', uri: copyToCacheDirectory ? putOnDisk('/cache/DocumentPicker/1', bytes) : original }],
  }))
  const [file] = await pickers.files()
  expect(file).toMatchObject({ name: 'Will.pdf', sizeBytes: 3, mimeType: 'application/octet-stream' })
  expect(await file.read()).toEqual(bytes)
  await file.discard()
  await file.discard()
  expect(pathsOnDisk()).toEqual([original])
})

it.each([
  ['succeeds', async () => ({ assets: [] })],
  ['fails', () => Promise.reject(codedError('ERR_INVALID_FILE'))],
])('deletes iOS’s own copy of a file when picking %s', async (_outcome, answer) => {
  getDocumentAsync.mockImplementationOnce(() => {
    putOnDisk('/tmp/our.app-Inbox/Will.pdf', bytes)
    return answer()
  })
  await Promise.allSettled([pickers.files()])
  expect(pathsOnDisk()).toEqual([])
})

it('recovers an interrupted photo, and passes over an interrupted failure', async () => {
  const uri = putOnDisk('/cache/ImagePicker/1.jpg')
  ImagePicker.getPendingResultAsync
    .mockResolvedValueOnce({ assets: [{ uri, fileName: null, mimeType: 'image/jpeg' }] })
    .mockResolvedValueOnce({ code: 'ERR', message: 'Failed' })
  expect(await pickers.interruptedPhotos()).toMatchObject([{ uri, name: '1.jpg', mimeType: 'image/jpeg' }])
  expect(await pickers.interruptedPhotos()).toEqual([])
  expect(await pickers.interruptedPhotos()).toEqual([])
})
