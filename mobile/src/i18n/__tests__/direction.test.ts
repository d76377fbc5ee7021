import { expect, test } from 'vitest'
import { t } from '..'
import { joinParts } from '../format'

test('a right-to-left name is fenced off from the words around it, and any other is left as typed', () => {
  expect(t('ride.going', { name: 'فاطمة' })).toBe('\u200E\u2068فاطمة\u2069 is going')
  expect(joinParts('רות', '2:30 PM')).toBe('\u200E\u2068רות\u2069 · 2:30 PM')
  expect(t('ride.going', { name: '<Jo & 王>' })).toBe('<Jo & 王> is going')
})
