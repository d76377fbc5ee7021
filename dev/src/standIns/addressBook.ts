import type { PickedContact } from '@tendfold/core/items'
import type { AddressBook } from '@tendfold/mobile/src/device/services'
import { createStore } from 'zustand/vanilla'
import { askPermission } from './permissions'

function entry(name: string, numbers: Record<string, string>, rest?: Partial<PickedContact>): PickedContact {
  const labelled = Object.entries(numbers).map(([label, number]) => ({ label, number }))
  return { name, organization: '', jobTitle: '', numbers: labelled, emails: [], addresses: [], ...rest }
}

export const PHONE_CONTACTS = [
  entry('Ben Alder', { Mobile: '(555) 010-0155' }),
  entry('Corner Pharmacy', { Main: '(555) 010-0131' }, { addresses: ['40 Mill Street, Albany, NY 12207'] }),
  entry('Dr. Alan Weiss', { Work: '(555) 010-0177' }),
  entry(
    'Dr. Priya Mehta',
    { 'Work fax': '(555) 010-0199', Work: '(555) 010-0123,,3', Mobile: '(555) 010-0124' },
    { jobTitle: 'Cardiologist', organization: 'Riverside Heart Clinic', emails: ['mehta@riverside.example'] }
  ),
  entry('Grace Obi', { Mobile: '(555) 010-0186' }, { jobTitle: 'Home aide' }),
  entry('Helen Brandt', { Home: '(555) 010-0198' }),
  entry('Luis Ortega', { Work: '(555) 010-0164' }, { jobTitle: 'Physical therapist' }),
  entry('Marcus Lee', { Work: '(555) 010-0110' }, { jobTitle: 'Financial advisor' }),
  entry('Sam Alder', { Mobile: '(555) 010-0142' }),
]

/** While the picker is open, `answer` closes it: with a contact, or with nothing to cancel. */
export const contactPickerState = createStore<{ answer: ((contact?: PickedContact) => void) | null }>(() => ({
  answer: null,
}))

export const addressBook: AddressBook = {
  async pick() {
    if (askPermission('contacts') === 'denied') return 'denied'
    const contact = await new Promise<PickedContact | undefined>((answer) => contactPickerState.setState({ answer }))
    contactPickerState.setState({ answer: null })
    return contact
  },
}
