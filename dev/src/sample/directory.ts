import type { ItemData } from '@tendfold/core/items'
import { add, type Household } from './household'

const CONTACTS = {
  cardiologist: {
    name: 'Dr. Priya Mehta',
    category: 'doctor',
    relationship: 'Cardiologist',
    organization: 'Harbor Cardiology',
    phone: '(555) 010-0177',
    address: '200 Harbor Avenue, Suite 4',
    notes: 'Ask for Joanne at the front desk. Parking is behind the building.',
  },
  familyDoctor: {
    name: 'Dr. Luis Álvarez',
    category: 'doctor',
    relationship: 'Primary care',
    organization: 'Elm Street Family Practice',
    phone: '(555) 010-0123 ext. 3',
    email: 'office@elmstreet.example',
    address: '18 Elm Street',
  },
  therapist: {
    name: 'Dana Okafor',
    category: 'therapist',
    organization: 'Lakeside Rehab',
    phone: '(555) 010-0164',
    address: '41 Shore Road, Suite 210',
  },
  pharmacy: {
    name: 'Corner Drug',
    category: 'pharmacy',
    phone: '(555) 010-0131',
    address: '7 Market Square',
    notes: 'Delivers on Tuesdays and Fridays.',
  },
  aide: {
    name: 'Marisol Reyes',
    category: 'home_aide',
    organization: 'Brightside Home Care',
    phone: '(555) 010-0186',
    notes: 'Weekday mornings, 8 to 11.',
  },
  advisor: {
    name: 'Martin Cho',
    category: 'financial_advisor',
    organization: 'Cho & Partners',
    phone: '(555) 010-0110',
    email: 'martin@chopartners.example',
  },
  neighbor: { name: 'Helen Brandt', category: 'neighbor', phone: '(555) 010-0198', notes: 'Has the spare key.' },
  daughter: {
    name: 'Anna Weiss',
    category: 'family_friend',
    phone: '(555) 010-0142',
    email: 'anna@weiss.example',
    relationship: 'Daughter',
    emergencyContact: true,
    notes: 'Lives ten minutes away.',
  },
  son: {
    name: 'Sam Weiss',
    category: 'family_friend',
    phone: '(555) 010-0155',
    relationship: 'Son',
    emergencyContact: true,
    notes: 'Text first during the day.',
  },
} satisfies Record<string, ItemData<'contact'>>

export type ContactIds = Record<keyof typeof CONTACTS, string>

export async function fillDirectory(home: Household): Promise<ContactIds> {
  const added = Object.entries(CONTACTS).map(async ([who, data]) => [
    who,
    await add(home, 'directory', 'contact', data),
  ])
  return Object.fromEntries(await Promise.all(added)) as ContactIds
}
