import { DAY_MS } from '@tendfold/core/time'
import { beforeEach, expect, it, vi } from 'vitest'
import { deleteTemporaryFiles, sweepTemporaryFiles } from '../temporaryFiles'
import { pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'
import { Platform } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))

const leave = (path, ageMs) => putOnDisk(`/cache/${path}`, Uint8Array.of(1), Date.now() - ageMs)

beforeEach(resetDisk)

it.each(['ios', 'android'])('sweeps plain leftovers on %s, and leaves other files', (os) => {
  Platform.OS = os
  sweepTemporaryFiles()
  for (const folder of ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print', 'Viewer/1']) {
    leave(`${folder}/file`, 2 * DAY_MS)
  }
  const font = leave('font.ttf', 2 * DAY_MS)
  sweepTemporaryFiles()
  expect(pathsOnDisk()).toEqual([font])
})

it.each([
  ['android', ['/cache/ImagePicker/newest.jpg']],
  ['ios', []],
])('on %s, spares only a photo that may have been interrupted', (os, spared) => {
  Platform.OS = os
  leave('ImagePicker/earlier.jpg', 60_000)
  leave('ImagePicker/newest.jpg', 1000)
  sweepTemporaryFiles()
  expect(pathsOnDisk()).toEqual(spared)
})

it('spares no photo when an account is erased', () => {
  Platform.OS = 'android'
  leave('ImagePicker/newest.jpg', 1000)
  leave('Viewer/1/will.pdf', 1000)
  deleteTemporaryFiles()
  expect(pathsOnDisk()).toEqual([])
})

it.each([
  ['at launch', sweepTemporaryFiles],
  ['when an account is erased', deleteTemporaryFiles],
])('deletes iOS’s own copies of picked files %s, and nothing beside them', (_when, clear) => {
  Platform.OS = 'ios'
  putOnDisk('/tmp/our.app-Inbox/Will.pdf')
  const download = putOnDisk('/tmp/CFNetworkDownload.tmp')
  clear()
  expect(pathsOnDisk()).toEqual([download])
})
