import fc from 'fast-check'
import { expect, it } from 'vitest'
import { linkRuns } from '../textLinks'

const addressesIn = (text) => linkRuns(text).flatMap(({ address }) => address ?? [])

it.each([
  ['Join at https://meet.example.com/j/2125550142?pwd=a1.', ['https://meet.example.com/j/2125550142?pwd=a1']],
  ['Results (see www.example.org/labs)', ['https://www.example.org/labs']],
  ['Old portal:\r\nhttp://example.org', ['http://example.org']],
  ['Write to desk@example.org or call (212) 555-0142.', ['mailto:desk@example.org', 'tel:2125550142']],
  ['mailto:desk@example.org?bcc=spy@example.com', ['mailto:desk@example.org']],
  ['Fax 212-555-0199, phone 212.555.0142 ext. 44', ['tel:2125550199', 'tel:2125550142,44']],
  ['Room 214 (212) 555-0142', ['tel:2125550142']],
  ['Her sister: +44 (0)20 7946 0000, at home 020 7946 0001', ['tel:+442079460000', 'tel:02079460001']],
])('finds the links in %j', (text, addresses) => expect(addressesIn(text)).toEqual(addresses))

it.each([
  '500-1000 mg, 2.5 ml, pressure 120/80 on 2027-01-08 and 01.02.2027',
  'Policy 4417-212-555-0142, card 4111 1111 1111 1111',
  'javascript:alert(1) file:///etc/hosts ftp://example.org/a tendfold://invite#ABC',
])('finds none in %j', (text) => expect(addressesIn(text)).toEqual([]))

it('keeps every character, and gives only addresses that are safe to open', () => {
  const pieces = [
    'https://',
    'file://',
    'mailto:',
    'sms:',
    'example.org',
    'a@',
    '212-555-0142',
    ' ',
    '\r\n',
    'İ',
    '😀',
    '(',
    '/',
  ]
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces)), (parts) => {
      const text = parts.join('')
      expect(
        linkRuns(text)
          .map((run) => run.text)
          .join('')
      ).toBe(text)
      for (const address of addressesIn(text)) expect(address).toMatch(/^(https?|tel|mailto):/)
    }),
    { seed: 14, numRuns: 300 }
  )
})
