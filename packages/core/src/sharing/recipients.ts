import { SECTION_KINDS } from '../items'
import type { Participant, Relative, Section } from '../state'

export interface Holding extends Participant {
  section: Section
}

/** One person, with every section of a relative that they have or are invited to. */
export interface Recipient {
  key: string
  name: string
  holdings: Holding[]
}

const nameKeyOf = ({ name }: Participant): string => `name/${name.normalize().toLowerCase()}`

/**
 * Lists people in the order that they were invited. Someone who has accepted is known by their account. An open
 * invitation has only a name, so it goes with the account of that name, unless two accounts have it.
 */
export function recipientsOf({ sections }: Relative): Recipient[] {
  const holdings = SECTION_KINDS.flatMap((kind) => sections[kind] ?? []).flatMap((section) =>
    section.participants.map((participant) => ({ ...participant, section }))
  )

  const keysByName = new Map<string, string>()
  for (const holding of holdings) {
    if (!holding.accountId) continue
    const nameKey = nameKeyOf(holding)
    const isAmbiguous = (keysByName.get(nameKey) ?? holding.accountId) !== holding.accountId
    keysByName.set(nameKey, isAmbiguous ? nameKey : holding.accountId)
  }

  const recipients = new Map<string, Recipient>()
  for (const holding of holdings) {
    const key = holding.accountId ?? keysByName.get(nameKeyOf(holding)) ?? nameKeyOf(holding)
    const recipient = recipients.get(key) ?? { key, name: holding.name, holdings: [] }
    recipient.holdings.push(holding)
    recipients.set(key, recipient)
  }
  const firstExpiry = (recipient: Recipient): number => Math.min(...recipient.holdings.map((each) => each.expiresAt))
  return [...recipients.values()].sort((first, second) => firstExpiry(first) - firstExpiry(second))
}
