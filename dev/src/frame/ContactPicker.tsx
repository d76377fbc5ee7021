import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { contactPickerState, PHONE_CONTACTS } from '../standIns/addressBook'

export function ContactPicker(): ReactElement | null {
  const { answer } = useStore(contactPickerState)
  if (!answer) return null
  return (
    <div className="phone-away">
      <div className="phone-check" data-testid="contact-picker">
        <strong>This phone’s contacts</strong>
        {PHONE_CONTACTS.map((contact) => (
          <button key={contact.name} onClick={() => answer(contact)}>
            {contact.name}
          </button>
        ))}
        <button onClick={() => answer()}>Choose no one</button>
      </div>
    </div>
  )
}
