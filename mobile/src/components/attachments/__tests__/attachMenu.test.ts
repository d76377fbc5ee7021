import { beforeEach, expect, it, vi } from 'vitest'
import { choose, confirm } from '../../overlays'
import { attachFrom, showAttachMenu } from '../picking/attachMenu'
import { destination, images, picked } from './picked'

vi.mock('../../overlays', () => ({ choose: vi.fn(), confirm: vi.fn() }))
vi.mock('../handoff', () => ({ scanEditor: { open: vi.fn() } }))

beforeEach(() => void vi.resetAllMocks())

function phone({ shots = [], interrupted = [] }) {
  return {
    images,
    clock: { now: () => Date.parse('2024-05-10T02:05:00Z'), timeZone: () => 'America/New_York' },
    pickers: { camera: async () => shots.shift(), interruptedPhotos: async () => interrupted.splice(0) },
  }
}

const answer = (dialog, answers) => dialog.mockImplementation(async () => answers.shift())
const firstChoices = () => choose.mock.calls.map(([, choices]) => choices[0].value)

it.each([
  ['useInterrupted', [expect.stringMatching(/^Photo May 9, 2024 10\.05\sPM\.jpg$/)]],
  ['discardInterrupted', []],
])('offers an interrupted photo until the answer is %s', async (choice, names) => {
  const photo = picked('3f2a.jpeg', '40x30')
  const [services, target] = [phone({ interrupted: [photo] }), destination()]
  await showAttachMenu(services)
  await showAttachMenu(services)
  expect(photo.discard).not.toHaveBeenCalled()

  await attachFrom(services, choice, target)
  await showAttachMenu(services)
  expect(firstChoices()).toEqual(['useInterrupted', 'useInterrupted', 'camera'])
  expect(target.files.map(({ fileName }) => fileName)).toEqual(names)
  expect(photo.discard).toHaveBeenCalledOnce()
})

it('attaches nothing from a discarded scan, and leaves no file behind', async () => {
  const [photo, target] = [picked('page.jpg', '10x20'), destination()]
  expect(await attachFrom(phone({ shots: [[photo]] }), 'scan', target)).toEqual([])
  expect(target.files).toEqual([])
  expect(photo.discard).toHaveBeenCalledOnce()
})

it.each([
  [false, ['label.jpg']],
  [true, ['x-ray.tif', 'label.jpg', 'IMG_1.dng', 'gait']],
])('asks before it keeps files with their tags (answer: %s)', async (wanted, names) => {
  const files = [
    picked('x-ray.TIF', 'II*'),
    picked('label.png', '4x3'),
    picked('IMG_1.dng', 'II*'),
    picked('gait', 'film', 'video/mp4'),
  ]
  const target = destination()
  answer(confirm, [wanted])
  await attachFrom({ images, pickers: { files: async () => files } }, 'files', target)
  expect(confirm.mock.calls).toMatchObject([[{ title: '3 files may show where they were taken' }]])
  expect(target.files.map(({ fileName }) => fileName)).toEqual(names)
  for (const file of files) expect(file.discard).toHaveBeenCalledOnce()
})
