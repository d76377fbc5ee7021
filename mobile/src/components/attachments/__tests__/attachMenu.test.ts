import { beforeEach, expect, it, vi } from 'vitest'
import { choose, confirm } from '../../overlays'
import { attachFrom, showAttachMenu } from '../picking/attachMenu'
import { bytesOf, destination, images, picked } from './picked'

vi.mock('../../overlays', () => ({ choose: vi.fn(), confirm: vi.fn() }))
vi.mock('@tendfold/core/pdf', () => ({ scanFits: (pages) => pages.length <= 2, scanToPdf: async (pages) => pages }))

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

it('keeps the pages of a scan through a cancel, a bad page, a denial, a stray tap and the size limit', async () => {
  const photos = ['10x20', 'blurred', '30x40', '50x60'].map((content) => picked('page.jpg', content))
  const [first, bad, second, third] = photos.map((photo) => [photo])
  const target = destination()
  answer(choose, ['addPage', 'addPage', 'addPage', 'addPage', undefined, 'addPage', 'finish'])
  answer(confirm, [false])

  await attachFrom(phone({ shots: [first, [], bad, 'denied', second, third] }), 'scan', target)
  const pages = [bytesOf('10x20'), bytesOf('30x40')]
  expect(target.files).toMatchObject([{ kind: 'scan', bytes: pages, thumbnail: pages[0] }])
  expect(choose.mock.calls.flatMap(([, , problem]) => problem ?? []).join()).toMatch(/not be read.*camera.*25 MB/)
  for (const photo of photos) expect(photo.discard).toHaveBeenCalledOnce()
})

it('attaches nothing from a discarded scan', async () => {
  const target = destination()
  answer(confirm, [true])
  expect(await attachFrom(phone({ shots: [[picked('page.jpg', '10x20')]] }), 'scan', target)).toEqual([])
  expect(target.files).toEqual([])
})
