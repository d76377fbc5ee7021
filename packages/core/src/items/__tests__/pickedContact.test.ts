import { expect, test } from 'vitest'
import { checkItem, itemDraftOf, readNumbers, withPickedContact, writeNumbers } from '..'

const NOBODY = { name: '', organization: '', jobTitle: '', numbers: [], emails: [], addresses: [] }
const mehta = {
  ...NOBODY,
  name: 'Dr. Priya Mehta',
  numbers: readNumbers('Fax work: 555-010-0199\nWork: 555-010-0123\nOther: (555) 010-0123'),
  emails: ['a@clinic.example', 'b@clinic.example'],
}
const shop = { ...NOBODY, organization: 'Corner Pharmacy', numbers: readNumbers('555-010-0131') }

test('a chosen contact has each number once, the fax last, and its second email in the notes', () => {
  expect(withPickedContact(itemDraftOf('contact', { name: 'meh' }), mehta)).toMatchObject({
    name: 'Dr. Priya Mehta',
    category: 'doctor',
    phone: 'Work: 555-010-0123\nFax work: 555-010-0199',
    email: 'a@clinic.example',
    notes: 'b@clinic.example',
  })
})

test('choosing again keeps what was typed, and nothing of the first choice', () => {
  const typed = itemDraftOf('contact', { phone: '555-010-0100', relationship: 'Refills', emergencyContact: true })
  expect(withPickedContact(withPickedContact(typed, mehta), shop, mehta)).toEqual({
    ...typed,
    name: 'Corner Pharmacy',
    category: 'pharmacy',
    phone: '555-010-0100\n555-010-0131',
  })
})

test.each(['555-0142', 'Room 210: 555-0142, ask for Dana', '555-0142, hours: 9 to 5', 'tel:5550142', 'A: 911\n311'])(
  'the form gives back %j as it was stored',
  (stored) => expect(writeNumbers(readNumbers(stored))).toBe(stored)
)

test.each(['555-0142\nRoom 210:', '555-0142\nask Anna'])('every line of %j needs a number', (phone) => {
  expect(checkItem('contact', { name: 'Dana', phone })).toEqual({ phone: 'badPhone' })
})
