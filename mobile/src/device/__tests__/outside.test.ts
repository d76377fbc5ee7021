import { startActivityAsync } from 'expo-intent-launcher'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { outside } from '../outside'
import { pathsOnDisk, resetDisk } from './fakes/fileSystem'
import { Linking, Platform, Share, codedError } from './fakes/reactNative'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))
vi.mock('expo-crypto', () => ({ randomUUID: () => 'id' }))
vi.mock('expo-intent-launcher', () => ({ startActivityAsync: vi.fn() }))
vi.mock('expo-print', () => ({ printAsync: vi.fn() }))
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }))

const pdf = { name: 'Will.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) }

beforeEach(() => {
  vi.resetAllMocks()
  vi.useFakeTimers()
  resetDisk()
  Platform.OS = 'ios'
})
afterEach(() => vi.useRealTimers())

it('takes a closed iOS preview as success, and deletes the file either way', async () => {
  printAsync.mockRejectedValueOnce(codedError('ERR_PRINT_INCOMPLETE'))
  await outside.viewFile(pdf)
  printAsync.mockRejectedValueOnce(codedError('ERR_PRINTING_JOB_FAILED'))
  await expect(outside.viewFile(pdf)).rejects.toThrow('FAILED')
  expect(pathsOnDisk()).toEqual([])
})

it('hands a page to the print dialog with no file, and takes a closed dialog as success', async () => {
  const paper = { width: 595, height: 842, margin: 36 }
  printAsync.mockImplementationOnce(async () => {
    expect(pathsOnDisk()).toEqual([])
    throw codedError('ERR_PRINT_INCOMPLETE')
  })
  await outside.print('<p>Ruth</p>', paper)
  const margins = { top: 36, right: 36, bottom: 36, left: 36 }
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Ruth</p>', width: 595, height: 842, margins, textZoom: 100 })
  printAsync.mockRejectedValueOnce(codedError('ERR_PRINTING_JOB_FAILED'))
  await expect(outside.print('<p>Ruth</p>', paper)).rejects.toThrow('FAILED')
})

it('gives an Android viewer read access and time to read', async () => {
  Platform.OS = 'android'
  await outside.viewFile(pdf)
  const intent = { data: 'content://cache/Viewer/id/Will.pdf', type: 'application/pdf', flags: 1 }
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent)
  expect(pathsOnDisk()).toHaveLength(1)
  vi.runAllTimers()
  expect(pathsOnDisk()).toEqual([])
})

it.each([
  ['Résumé 保険 (2).txt', 'Résumé 保険 (2).txt'],
  ['../../a.txt', '_.._a.txt'],
  ['50% off #1?.txt', '50_ off _1_.txt'],
  ['..', 'file'],
  [`${'𠮷'.repeat(200)}.txt`, `${'𠮷'.repeat(56)}.txt`],
])('keeps file name %# inside its folder', async (name, expected) => {
  await outside.viewFile({ ...pdf, name, mimeType: 'text/plain' })
  expect(shareAsync).toHaveBeenCalledWith(`/cache/Viewer/id/${expected}`)
})

it.each(['ios', 'android'])('on %s, shares a file and deletes it, after a failure too', async (system) => {
  Platform.OS = system
  const path = '/cache/Viewer/id/Will.pdf'
  shareAsync.mockImplementationOnce(async () => expect(pathsOnDisk()).toEqual([path]))
  await outside.shareFile(pdf)
  expect(shareAsync).toHaveBeenCalledWith(path, { mimeType: 'application/pdf' })
  expect(pathsOnDisk()).toEqual([path])
  vi.runAllTimers()

  shareAsync.mockRejectedValueOnce(new Error('No sheet'))
  await expect(outside.shareFile(pdf)).rejects.toThrow('No sheet')
  vi.runAllTimers()
  expect(pathsOnDisk()).toEqual([])
})

it.each(['shareFile', 'viewFile'])(
  'on iOS, %s keeps the file for a second target after one is cancelled',
  async (way) => {
    await outside[way]({ ...pdf, mimeType: 'text/plain' })
    vi.advanceTimersByTime(9 * 60_000)
    expect(pathsOnDisk()).toHaveLength(1)
    vi.advanceTimersByTime(60_000)
    expect(pathsOnDisk()).toEqual([])
  }
)

it('opens only the kinds of address that it names', async () => {
  await outside.openUrl('tel:5550100142')
  await expect(outside.openUrl('tendfold://invite')).rejects.toThrow('Only phone')
  expect(Linking.openURL.mock.calls).toEqual([['tel:5550100142']])
})

it.each([
  ['ios', 'https://maps.apple.com/?q=Elm%20%26%20Main%20%234'],
  ['android', 'geo:0,0?q=Elm%20%26%20Main%20%234'],
])('hands a place to the maps of %s as text', async (os, url) => {
  Platform.OS = os
  await outside.openMaps('Elm & Main #4')
  expect(Linking.openURL).toHaveBeenCalledWith(url)
})

it.each([
  ['ios', 'sharedAction', 'sent'],
  ['ios', 'dismissedAction', 'cancelled'],
  ['android', 'sharedAction', 'unknown'],
])('on %s, takes the share sheet’s %s as %s', async (system, action, outcome) => {
  Platform.OS = system
  Share.share.mockResolvedValue({ action })
  expect(await outside.shareText('Hello')).toBe(outcome)
  expect(Share.share).toHaveBeenCalledWith({ message: 'Hello' })
})
