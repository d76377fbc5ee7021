import { expect, it, vi } from 'vitest'
import { confirm } from '../../overlays'
import { openOutside } from '../useOpenAttachment'

vi.mock('../../overlays', () => ({ confirm: vi.fn() }))
vi.mock('../../../hooks/useServices', () => ({}))
vi.mock('../../../hooks/useVault', () => ({}))
vi.mock('../../../navigation/routes', () => ({}))

it.each([
  ['%PDF-1.7 will\nstartxref\n9\n%%EOF', false, [], 1],
  ['%PDF-1.7 wi', false, [expect.stringMatching(/Will.pdf.*is incomplete/)], 0],
  ['%PDF-1.7 wi', true, [expect.stringMatching(/Will.pdf.*is incomplete/)], 1],
])('says that a stored PDF is cut off before opening it (%#)', async (text, goesOn, titles, timesOpened) => {
  confirm.mockReset().mockResolvedValue(goesOn)
  const viewFile = vi.fn(async () => undefined)
  await openOutside({ outside: { viewFile } }, { kind: 'pdf', fileName: 'Will.pdf', bytes: Buffer.from(text) })
  expect(confirm.mock.calls.map(([{ title }]) => title)).toEqual(titles)
  expect(viewFile).toHaveBeenCalledTimes(timesOpened)
})
