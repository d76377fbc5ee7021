import { paperFor } from '@tendfold/core/pdf'
import { printToFileAsync } from 'expo-print'
import { beforeEach, expect, it, vi } from 'vitest'
import { printer } from '../printer'
import { pathsOnDisk, putOnDisk, resetDisk } from './fakes/fileSystem'

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-file-system', () => import('./fakes/fileSystem'))
vi.mock('expo-print', () => ({ printToFileAsync: vi.fn() }))

beforeEach(() => {
  resetDisk()
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = `/cache/Print/${html}.pdf`
    putOnDisk(uri, Uint8Array.of(html.length))
    if (html === 'fails') throw new Error('Not written')
    return { uri }
  })
})

it('prints on the paper given, and leaves no plain file', async () => {
  const printed = await Promise.all(['a', 'bb'].map((html) => printer.toPdf(html, paperFor('GB'))))
  expect(printed).toEqual([Uint8Array.of(1), Uint8Array.of(2)])
  const margins = { top: 54, right: 54, bottom: 54, left: 54 }
  expect(printToFileAsync).toHaveBeenCalledWith({ html: 'a', width: 595, height: 842, margins, textZoom: 100 })
  expect(pathsOnDisk()).toEqual([])
})

it('deletes what a failed job had written', async () => {
  await expect(printer.toPdf('fails', paperFor('US'))).rejects.toThrow('Not written')
  expect(pathsOnDisk()).toEqual([])
})
