import { expect, test } from 'vitest'
import { textableNumbers } from '../addresses'
import { dialableNumbers, dialAddress } from '../dialing'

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

test.each([
  '555-010-0142 555-010-0143',
  '(555) - 010 - 0142',
  '[555] 010-0142',
  '555/010/0142',
  '555•010•0142',
  '555\u2212010\u22120142',
  '555-010-0142 9-5',
  '555-010-0142 - 24 hr line',
  '555-010-0142-CELL',
  'Room 12 555-010-0142',
  '*555 010 0142',
])('dials no more and no less than the number in %s', (written) => expect(dialAddress(written)).toBe('tel:5550100142'))

test.each([
  ['1-800-Medicare', 'tel:180063342273'],
  ['1 (800) MEDICARE', 'tel:180063342273'],
  ['1-800-MEDICARE (1-800-633-4227)', 'tel:180063342273'],
  ['212-555-HELP', 'tel:2125554357'],
  ['0800 123 800 Pharmacy', 'tel:0800123800'],
  ['555-010-0142-X12', 'tel:5550100142,12'],
  ['555-010-0142 - ext #12', 'tel:5550100142,12'],
  ['020 7946 0000 24/7', 'tel:02079460000'],
  ['020 7946 0000 24 hours', 'tel:02079460000'],
  ['020 7946 0000 2nd floor', 'tel:02079460000'],
  ['020 7946 0000 9am-5pm', 'tel:02079460000'],
  ['Ward 020 7946 0000', 'tel:02079460000'],
  ['Her room 555 010 0142', 'tel:5550100142'],
  ['020 7946 0000 07700 900123', undefined],
  ['+52 555-010-0142', 'tel:+525550100142'],
  ['+49 30 123456-78', 'tel:+493012345678'],
  ['01 23 45 67 24', 'tel:0123456724'],
  ['138 0013 8000', 'tel:13800138000'],
  ['03ー1234ー5678', 'tel:0312345678'],
  ['٠٥٠١٢٣٤٥٦٧', 'tel:0501234567'],
  ['९८७६५४३२१०', 'tel:9876543210'],
  ['*2700', 'tel:*2700'],
])('reads %s as %s', (written, address) => expect(dialAddress(written)).toBe(address))

test.each([
  ['Room 214 (212) 555-0142', '2125550142'],
  ['Bldg. 4 212 555 0142', '2125550142'],
  ['Mon-Fri 9-5 212-555-0142', '2125550142'],
  ['8:30-17:00 020 7946 0000', '02079460000'],
  ['0044 (0)20 7946 0000', '00442079460000'],
  ['+49 (0) 69900 / 09123', '+496990009123'],
  ['Praxis: 030 / 123456', '030123456'],
  ['020 7946 0000/0001', '02079460000'],
  ['(212) 555 CARE', '2125552273'],
  ['212-555-care', '2125552273'],
  ['Claims: 1-800-Medicare', '180063342273'],
  ['212-555-0142,,4417', '2125550142,,4417'],
  ['212-555-0142;4417', '2125550142;4417'],
  ['+12125550142,,123456789#', '+12125550142,,123456789%23'],
])('finds one whole number in %s', (written, number) => {
  expect(dialableNumbers(written)).toEqual([{ address: `tel:${number}`, written }])
})

test.each([
  ['Fax 212-555-0199', ', ', 'phone 212-555-0142'],
  ['212-555-0199 (fax)', ' / ', '(212) 555-0142 (desk)'],
  ['Work fax: 212-555-0199', '\n', 'Mobile: 212-555-0142'],
  ['Fax 2125550199', ',', '212-555-0142'],
])('offers both %s%s%s for a call, and no fax for a text', (fax, between, phone) => {
  expect(dialableNumbers(fax + between + phone)).toEqual([
    { address: 'tel:2125550199', written: fax },
    { address: 'tel:2125550142', written: phone },
  ])
  expect(textableNumbers(fax + between + phone)).toEqual([{ address: 'sms:2125550142', written: phone }])
})
