import { dialAddress } from './dialing'
import { itemDraftOf, type ItemDraft } from './draft'
import { isFax, readNumbers, writeNumbers, type LabelledNumber } from './labelledNumbers'
import { foldText } from './matching'

/** The one entry that the user chose in the phone's address book. Whatever it lacks is empty. */
export interface PickedContact {
  name: string
  organization: string
  jobTitle: string
  numbers: LabelledNumber[]
  emails: string[]
  addresses: string[]
}

/** The first that matches the name, job or organization is offered in the form, where the user can change it. */
const CATEGORY_SIGNS: [category: string, sign: RegExp][] = [
  ['therapist', /therap(?:ist|y)\b/i],
  ['pharmacy', /\bpharmac(?:y|ist)\b/i],
  ['doctor', /^(?:dr|doctor)\b|, (?:md|dds)\b|\b(?:physician|dentist|surgeon|cardiologist|neurologist)\b/i],
  ['home_aide', /\b(?:aide|caregiver|home care)\b/i],
  ['financial_advisor', /\b(?:financial (?:advis[eo]r|planner)|accountant)\b/i],
  ['neighbor', /\bneighbou?r\b/i],
]

/** A contact has one email and one address, so any others go into its notes. */
function draftOfPicked({ name, organization, jobTitle, numbers, emails, addresses }: PickedContact): ItemDraft {
  return itemDraftOf('contact', {
    name: name || organization,
    category: CATEGORY_SIGNS.find(([, sign]) => sign.test(`${name} ${jobTitle} ${organization}`.trim()))?.[0],
    relationship: jobTitle,
    organization: name === '' || name === organization ? '' : organization,
    phone: writeNumbers([
      ...numbers.filter(({ label }) => !isFax(label)),
      ...numbers.filter(({ label }) => isFax(label)),
    ]),
    email: emails[0],
    address: addresses[0],
    notes: [...emails.slice(1), ...addresses.slice(1)].join('\n'),
  })
}

function joinNumbers(typed: ItemDraft, replaced: ItemDraft, picked: ItemDraft): string {
  const numbersOf = ({ phone }: ItemDraft): LabelledNumber[] => readNumbers(String(phone))
  const keyOf = ({ number }: LabelledNumber): string => dialAddress(number) ?? number
  const replacedKeys = new Set(numbersOf(replaced).map(keyOf))
  const all = [...numbersOf(typed).filter((each) => !replacedKeys.has(keyOf(each))), ...numbersOf(picked)]
  // Android lists a number once for each account that holds it.
  const keys = all.map(keyOf)
  return writeNumbers(all.filter((each, index) => keys.indexOf(keyOf(each)) === index))
}

/**
 * Fills a contact's form from the address book, and keeps what the user typed. Whatever came from `pickedBefore` goes,
 * so that choosing the wrong person first leaves none of their details behind.
 */
export function withPickedContact(typed: ItemDraft, contact: PickedContact, pickedBefore?: PickedContact): ItemDraft {
  const blank = itemDraftOf('contact')
  const replaced = pickedBefore ? draftOfPicked(pickedBefore) : blank
  const picked = draftOfPicked(contact)
  // Someone who searched for "meh" before choosing Dr. Mehta wants the whole name.
  const completesName = foldText(String(picked.name)).includes(foldText(String(typed.name).trim()))
  const own = Object.entries(typed).filter(
    ([field, value]) => value !== blank[field] && value !== replaced[field] && !(field === 'name' && completesName)
  )
  return { ...picked, ...Object.fromEntries(own), phone: joinNumbers(typed, replaced, picked) }
}
