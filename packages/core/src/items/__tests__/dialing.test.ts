import { expect, test } from 'vitest'
import { dialAddress } from '../dialing'

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['\u202a+1 (555) 010\u20110142\u202c', 'tel:+15550100142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['030/123456', 'tel:030123456'],
  ['555.010.0142 ext. 12', 'tel:5550100142,12'],
  ['555-0142 (x7)', 'tel:5550142,7'],
  ['555-0142 (9 to 5)', 'tel:5550142'],
  ['555-0142 / 555-0143', 'tel:5550142'],
  ['Room 210: 555-0142, ask for Dana', 'tel:5550142'],
  ['1-800-MEDICARE', 'tel:180063342273'],
  ['911', 'tel:911'],
  ['ask at the desk', undefined],
])('dials %s as %s', (written, address) => expect(dialAddress(written)).toBe(address))
