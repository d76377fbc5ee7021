import { codedError } from './bridge'
import { createPermission } from './permissions'

export function defineContacts(bridge) {
  const permission = createPermission(bridge)
  const chosen = []

  class Contact {
    static presentPicker() {
      return chosen.length > 0 ? Object.assign(new Contact(), { details: chosen.shift() }) : null
    }

    getDetails(fields) {
      if (permission.status !== 'granted' || !this.details) throw codedError('ERR_CONTACT_NOT_FOUND')
      return Object.fromEntries(fields.map((field) => [field, this.details[field] ?? null]))
    }
  }

  // The package loads its older module too, which the app never calls.
  bridge.define('ExpoContacts')
  bridge.define('ExpoContactsNext', { Contact, requestPermissionsAsync: permission.request }, [
    'presentPicker',
    'getDetails',
  ])

  return {
    permission,
    /** The user will choose this contact next. `null` is one that limited access keeps from the app. */
    willPick: (details) => void chosen.push(details),
  }
}
