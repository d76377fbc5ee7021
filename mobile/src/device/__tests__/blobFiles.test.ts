import { beforeEach, expect, it, vi } from 'vitest'
import { createBlobFiles } from '../blobFiles'
import { File, network, pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))

const bytes = Uint8Array.of(1, 2, 3, 4)
const newRequest = () => ({ url: 'https://server.test/a', headers: { authorization: 'Bearer t' }, onProgress: vi.fn() })

beforeEach(resetDisk)

it('writes, replaces, lists and removes files', async () => {
  const files = createBlobFiles()
  expect(await files.list()).toEqual([])
  await Promise.all([files.write('a', bytes), files.write('a', bytes)])
  expect(await files.list()).toEqual(['a'])
  expect(await files.read('a')).toEqual(bytes)
  await files.remove('a')
  await files.remove('a')
  await expect(files.read('a')).rejects.toThrow()
  expect(pathsOnDisk()).toEqual([])
})

it('refuses a file that a full phone took only part of', async () => {
  vi.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    putOnDisk(this.uri, bytes.slice(0, 2))
  })
  await expect(createBlobFiles().write('a', bytes)).rejects.toThrow('Only part')
  expect(pathsOnDisk()).toEqual([])
})

it('stores a download and reports its size and progress', async () => {
  network.download.mockImplementation(async (_url, file, { onProgress }) => {
    onProgress({ bytesWritten: 1, totalBytes: -1 })
    onProgress({ bytesWritten: 2, totalBytes: 4 })
    file.write(bytes)
  })
  const [files, request] = [createBlobFiles(), newRequest()]
  expect(await files.download('a', request)).toBe(4)
  expect(await files.read('a')).toEqual(bytes)
  expect(request.onProgress.mock.calls.flat()).toEqual([0, 0.5])
  expect(network.download.mock.lastCall[2]).toMatchObject({ sessionType: 'foreground', headers: request.headers })
})

it('never shows a download that stops halfway', async () => {
  const files = createBlobFiles()
  network.download.mockImplementation(async (_url, file) => {
    file.write(bytes.subarray(0, 2))
    expect(await files.list()).toEqual([])
    throw new Error('Connection lost')
  })
  await expect(files.download('a', newRequest())).rejects.toThrow('Connection lost')
  expect(pathsOnDisk()).toEqual([])
})

it('clears what a killed app left unfinished, and nothing else', async () => {
  await createBlobFiles().write('a', bytes)
  putOnDisk('/document/unfinished-blobs/b.1')
  createBlobFiles()
  expect(pathsOnDisk()).toEqual(['/document/blobs/a'])
})

it('uploads with a PUT that can fail, and hands back a refusal', async () => {
  network.upload.mockResolvedValue({ status: 413, body: 'too large', headers: {} })
  const [files, request] = [createBlobFiles(), newRequest()]
  await files.write('a', bytes)
  expect(await files.upload('a', request)).toEqual({ status: 413, body: 'too large' })
  const options = { httpMethod: 'PUT', sessionType: 'foreground', headers: request.headers }
  expect(network.upload).toHaveBeenCalledWith(request.url, bytes, expect.objectContaining(options))
})
