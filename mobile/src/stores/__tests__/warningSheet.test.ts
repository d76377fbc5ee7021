import { expect, it, vi } from 'vitest'
import { closeSheets, showSheet, useOverlayStore } from '../overlayStore'

vi.mock('react-native', () => ({ Keyboard: { dismiss: vi.fn() } }))

it('can close every sheet but a warning', () => {
  const titles = () => useOverlayStore.getState().sheets.map(({ title }) => title)
  void showSheet('Menu', () => null)
  void showSheet('Recorded twice', () => null, true)
  closeSheets({ keepsWarnings: true })
  expect(titles()).toEqual(['Recorded twice'])
  closeSheets()
  expect(titles()).toEqual([])
})
