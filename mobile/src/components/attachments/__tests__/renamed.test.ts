import { expect, it } from 'vitest'
import { renamed } from '../picking/fileTypes'

it.each([
  ['scan.pdf', 'Will', 'Will.pdf'],
  ['scan.pdf', 'Will.PDF', 'Will.pdf'],
  ['scan.pdf', 'Letter from Dr.Mehta', 'Letter from Dr.Mehta.pdf'],
  ['scan.pdf', 'page.html', 'page.html.pdf'],
  ['label.jpg', 'Dose\u202e 2.5', 'Dose 2.5.jpg'],
  ['notes', 'Visit 3.14', 'Visit 3.14'],
])('%s renamed to %j is %s', (before, typed, after) => expect(renamed(before, typed)).toBe(after))
