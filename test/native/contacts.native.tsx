import { expect, it } from '@jest/globals'
import { launch } from './launch'
import { addRelative } from './steps'

it('reads the one contact that is chosen, and says so when access leaves it out', async () => {
  const app = await launch()
  await addRelative(app)
  await app.tap(/Directory/)
  await app.tap(/^Add an? /)
  app.native.contacts.willPick(null)
  await app.tap('Choose from my contacts')
  await app.see(/needs access to your contacts/)

  app.native.contacts.willPick({
    fullName: 'Dr. Priya Mehta',
    phones: [
      { label: 'faxWork', number: '555-010-0199' },
      { label: 'iPhone', number: '555-010-0124' },
      { label: null, number: '555-010-0125' },
    ],
    addresses: [{ street: '9 River Road', city: 'Albany', region: 'NY', postcode: '12207', country: '' }],
  })
  await app.tap('Choose from my contacts')
  await app.seeInField('Dr. Priya Mehta')
  const valuesOf = (label) => app.screen.getAllByLabelText(label).map(({ props }) => props.value)
  expect(valuesOf(/^Label for phone/)).toEqual(['iPhone', '', 'Fax work'])
  expect(valuesOf('Address')).toEqual(['9 River Road, Albany, NY 12207'])

  await app.tap('Save and add another')
  await app.until(() => expect(valuesOf('Name')).toEqual(['']))
  await app.tap('Cancel')
  await app.see(/Dr. Priya Mehta/)
})
