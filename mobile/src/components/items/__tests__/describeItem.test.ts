import { firstCourse, type Item } from '@tendfold/core/items'
import { expect, it } from 'vitest'
import { describeItem } from '../describeItem'

const linesOf = (type: string, data: object) => describeItem({ type, data } as Item)

it('marks secrets, and leaves out what is not set or not known', () => {
  expect(linesOf('account', { institution: 'Harbor Bank', accountNumber: ' 44 ', branch: 'Main' })).toEqual([
    { label: 'Institution', value: 'Harbor Bank', secret: false },
    { label: 'Account number', value: ' 44 ', secret: true },
  ])
})

it.each([
  [
    'document',
    { title: 'Proxy', docType: 'power_of_attorney', issuedDate: '1938-03-01' },
    ['Proxy', 'Power of attorney', 'Mar\u00a01,\u00a01938'],
  ],
  [
    'medication',
    { name: 'A', prescriberContactId: 'c0ffee', ...firstCourse({ dose: '1', active: false }) },
    ['A', 'Someone in the Directory', '1', 'Stopped'],
  ],
  [
    'appointment',
    { parts: [{ timing: { day: '2027-01-12' }, details: { title: 'Eyes', location: '', notes: 'Fast' } }] },
    ['Eyes', 'Jan\u00a012,\u00a02027', 'Fast'],
  ],
  ['attachment', { fileName: 'will.pdf', key: 'never shown' }, ['will.pdf']],
])('tells a %s with no id or stored code', (type, data, values) => {
  expect(linesOf(type, data).map(({ value }) => value)).toEqual(values)
})
