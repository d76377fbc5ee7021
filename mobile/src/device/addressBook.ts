import type { PickedContact } from '@tendfold/core/items'
import { Contact, ContactField, requestPermissionsAsync, type ExistingAddress } from 'expo-contacts'
import { hasErrorCode } from './nativeError'
import type { AddressBook } from './services'

/** The note is left out, since iOS refuses to read one without a special entitlement. */
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const

/** The systems' own labels come as code, such as "faxWork" or "_$!<School>!$_". iOS says "other" for no label. */
function wordLabel(given: string): string {
  const label = given.replace(/^_\$!<|>!\$_$|^other$/g, '')
  if (!/^[a-z]{2,}(?:[A-Z][a-z]+| [a-z]+)?$/.test(label)) return label
  return label.charAt(0).toUpperCase() + label.slice(1).replace(/[A-Z]/, (capital) => ` ${capital.toLowerCase()}`)
}

function wordAddress({ street, city, state, region, postcode, country }: ExistingAddress): string {
  return [street, city, [state || region, postcode].filter(Boolean).join(' '), country].filter(Boolean).join(', ')
}

async function read(contact: Pick<Contact, 'getDetails'>): Promise<PickedContact> {
  const { fullName, company, jobTitle, phones, emails, addresses } = await contact.getDetails(FIELDS)
  return {
    name: fullName ?? '',
    organization: company ?? '',
    jobTitle: jobTitle ?? '',
    numbers: (phones ?? []).flatMap(({ label, number }) => (number ? { label: wordLabel(label ?? ''), number } : [])),
    emails: [...new Set((emails ?? []).flatMap(({ address }) => address || []))],
    addresses: [...new Set((addresses ?? []).map(wordAddress).filter(Boolean))],
  }
}

export const addressBook: AddressBook = {
  async pick() {
    // The picker needs no permission, but it hands back only an id, and reading that contact does.
    if (!(await requestPermissionsAsync()).granted) return 'denied'
    const contact = await Contact.presentPicker()
    try {
      return contact ? await read(contact) : undefined
    } catch (error) {
      // With access to only some contacts, iOS still shows them all in the picker.
      if (hasErrorCode(error, 'ERR_CONTACT_NOT_FOUND')) return 'denied'
      throw error
    }
  },
}
