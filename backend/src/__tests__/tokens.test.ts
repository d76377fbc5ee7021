import { createTokens } from '@tendfold/backend/services/tokens'
import { afterEach, expect, it, vi } from 'vitest'

afterEach(() => void vi.useRealTimers())

it('refuses a token that it has taken before, once that is altered or its hour is over', async () => {
  const tokens = await createTokens('s'.repeat(32))
  vi.setSystemTime('2024-05-10T14:00:00Z')
  const token = await tokens.issue('anna')
  expect(await tokens.verify(token)).toBe('anna')
  expect(await tokens.verify(token.slice(0, -4))).toBeUndefined()

  vi.setSystemTime('2024-05-10T14:59:59Z')
  expect(await tokens.verify(token)).toBe('anna')
  vi.setSystemTime('2024-05-10T15:00:00Z')
  expect(await tokens.verify(token)).toBeUndefined()
})
