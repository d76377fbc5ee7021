import { firstCourse, type KindItem } from '@tendfold/core/items'
import { expect, it } from 'vitest'
import { wordTitle } from '../describe'

it.each([
  ['medication', { name: 'Lisinopril', ...firstCourse({ dose: '10 mg' }) }, 'Lisinopril 10 mg'],
  ['medication', { name: 'بنادول', ...firstCourse({ dose: '1-2 tablets' }) }, '\u200E\u2068بنادول\u2069 1-2 tablets'],
  ['contact', { name: 'רות' }, 'רות'],
])('fences in a right-to-left name only before a dose: %s %j', (type, data, title) => {
  expect(wordTitle({ type, data } as KindItem, '2027-01-08')).toBe(title)
})
