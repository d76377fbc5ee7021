import { groupBy, fingerprintOf } from '../../items'
import { eachPaced } from '../pacing'
import type { RefusalReason } from '../problems'
import { keywordOf, propertyOf, valueOf, type Component } from './components'
import { titleOf } from './details'

/** The VEVENTs that make one appointment. */
export interface EventGroup {
  /** Empty if the file gives none. */
  uid: string
  /**
   * Made from its UID, start and title. It identifies an event whose UID is missing, or is shared with other events.
   */
  identity: string
  hasOwnUid: boolean
  /** Absent when the file holds only single dates of a series. */
  main?: Component
  /** Those with a RECURRENCE-ID. */
  exceptions: Component[]
}

export interface Grouped {
  groups: EventGroup[]
  leftOut: { entry: Component; reason: RefusalReason }[]
}

export const methodOf = ({ parent }: Component): string => (parent ? keywordOf(parent, 'METHOD') : '')
export const sequenceOf = (event: Component): number => Number(valueOf(event, 'SEQUENCE')) || 0
export const stampOf = (event: Component): number => Number(valueOf(event, 'DTSTAMP').replace(/\D/g, '').slice(0, 14))

const newestFirst = (first: Component, second: Component): number =>
  sequenceOf(second) - sequenceOf(first) || stampOf(second) - stampOf(first)

function identityOf(event: Component): string {
  const start = propertyOf(event, 'DTSTART')
  return fingerprintOf([valueOf(event, 'UID'), start?.value, start?.parameters.tzid, titleOf(event)])
}

function reasonToLeaveOut(entry: Component): RefusalReason | undefined {
  if (entry.name !== 'VEVENT') return 'notAnEvent'
  return /^(REPLY|REFRESH|ADD|(DECLINE)?COUNTER)$/.test(methodOf(entry)) ? 'onlyAMessage' : undefined
}

export async function groupEvents(entries: Component[]): Promise<Grouped> {
  const { groups, leftOut }: Grouped = { groups: [], leftOut: [] }

  function firstOfEach(events: Component[], nameOf: (event: Component) => string): Component[] {
    if (events.length < 2) return events
    return [...groupBy(events, nameOf).values()].flatMap((versions) => {
      for (const entry of versions.slice(1)) leftOut.push({ entry, reason: 'listedTwice' })
      return versions.slice(0, 1)
    })
  }

  function addGroups(sharingUid: Component[]): void {
    const sorted = sharingUid.reverse().sort(newestFirst)
    const uid = sorted[0] ? valueOf(sorted[0], 'UID') : ''
    const dateOf = (event: Component): string => valueOf(event, 'RECURRENCE-ID')
    const exceptions = firstOfEach(sorted.filter(dateOf), dateOf)
    const whole = sorted.filter((event) => !dateOf(event))
    // Some booking systems give all their events one UID. Treat them as versions of one event only if no two have the
    // same SEQUENCE.
    const areVersions = new Set(whole.map(sequenceOf)).size === whole.length
    const mains = firstOfEach(whole, areVersions ? () => 'same' : identityOf)
    const series = mains.find((main) => main.properties.RRULE) ?? mains[0]
    const hasOwnUid = uid !== '' && mains.length < 2
    for (const main of mains) {
      groups.push({ uid, identity: identityOf(main), hasOwnUid, main, exceptions: main === series ? exceptions : [] })
    }
    if (!series && exceptions[0]) groups.push({ uid, identity: identityOf(exceptions[0]), hasOwnUid, exceptions })
  }

  const byUid = groupBy(entries, (entry) => {
    const reason = reasonToLeaveOut(entry)
    if (reason) leftOut.push({ entry, reason })
    return reason ? null : valueOf(entry, 'UID') || identityOf(entry)
  })
  await eachPaced(byUid.values(), addGroups)
  return { groups, leftOut }
}
