import { splitPlace } from '../splitPlace'
import { expect, test } from 'vitest'

test.each([
  ['Lakeside Rehab, 41 Shore Road, Suite 210', 'Lakeside Rehab', '41 Shore Road, Suite 210'],
  ['Ward 4\nHarbor General', 'Ward 4', 'Harbor General'],
  ['12, rue Cler, Paris', '12, rue Cler', 'Paris'],
  ['At home', 'At home', ''],
])('%j is shown as a name over an address', (place, name, address) => {
  expect(splitPlace(place)).toEqual({ name, address })
})
