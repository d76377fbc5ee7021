import { find } from 'linkifyjs'
import { mailAddress, siteAddress } from './addresses'
import { dialAddress } from './dialing'

/** A stretch of someone's notes. With an `address`, it can be tapped. */
export interface LinkRun {
  text: string
  address?: string
}

const NORTH_AMERICAN = /(?:\+?1[ .-]?)?(?:\([2-9]\d\d\) ?|[2-9]\d\d[ .-]?)\d{3}[ .-]?\d{4}/
const INTERNATIONAL = /\+[1-9](?:[ ().-]{0,2}\d){7,14}/
const NATIONAL = /0\d{2,4}[ -]\d{3,4}[ -]?\d{3,4}/
const EXTENSION = /,? ?(?:x|ext\.?) ?\d{2,6}/
/** Stricter than a phone field, since notes are full of doses, dates and policy numbers. */
const PHONE_NUMBER = new RegExp(
  `(?<![\\w+/#-])((?:${NORTH_AMERICAN.source}|${INTERNATIONAL.source}|${NATIONAL.source})(?:${EXTENSION.source})?)(?!\\w|[/:-]\\d)`
)

function phoneRuns(text: string): LinkRun[] {
  // Splitting on a pattern with one group puts each match at an odd index.
  return text
    .split(PHONE_NUMBER)
    .map((run, index) => ({ text: run, address: index % 2 ? dialAddress(run) : undefined }))
}

/** The address is built from the words that are shown, so a link never leads anywhere but where it says. */
function addressOf(written: string, type: string): string | undefined {
  if (type === 'email' || /^mailto:/i.test(written)) return mailAddress(written.replace(/^mailto:|\?.*/gi, ''))
  const hasOtherScheme = /^(?!https?:)[a-z]+:/i.test(written)
  return hasOtherScheme ? undefined : siteAddress(written)
}

/** Cuts notes at their web addresses, emails and phone numbers. Every address is http, https, mailto or tel. */
export function linkRuns(text: string): LinkRun[] {
  const runs: LinkRun[] = []
  let done = 0
  for (const { start, end, value, type } of find(text)) {
    runs.push(...phoneRuns(text.slice(done, start)), { text: value, address: addressOf(value, type) })
    done = end
  }
  return [...runs, ...phoneRuns(text.slice(done))].filter((run) => run.text !== '')
}
