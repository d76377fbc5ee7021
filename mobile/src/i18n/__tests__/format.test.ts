import { expect, test } from 'vitest'
import { formatDay, formatTime } from '../format'

test('a line cannot break inside a time or a short date, but can inside a long date', () => {
  expect(formatTime('14:30')).toBe('2:30\u00a0PM')
  expect(formatDay('2024-07-22', 'medium')).toBe('Jul\u00a022,\u00a02024')
  expect(formatDay('2026-12-30', 'full')).toBe('Wednesday, December 30, 2026')
})
