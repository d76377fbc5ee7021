import { MAX_REMINDERS, MAX_REMINDER_MINUTES } from '../calendar/offsets'
import { DAY_MINUTES, recognize, type EntrySort, type PersonTest } from '../items'
import { isMine, type DatedEntry } from '../schedule'
import type { Settings } from '../state'

export type ReminderChoices = Pick<Settings, 'ownName' | 'ownReminders' | 'onlyMyVisits'>

/** The person whose phone this is. */
export interface Listener extends ReminderChoices {
  isMe: PersonTest
}

export function listenerOf(accountId: string, choices: ReminderChoices): Listener {
  return { ...choices, isMe: recognize({ accountId, name: choices.ownName }) }
}

/** Renewing a passport or finding a year's premium takes more than a week's notice. */
const LONG_NOTICE_MINUTES = 90 * DAY_MINUTES

/** How many minutes ahead of an entry of this sort a reminder can ring. */
export function longestOffset(sort: EntrySort): number {
  return sort === 'visit' || sort === 'task' || sort === 'dose' ? MAX_REMINDER_MINUTES : LONG_NOTICE_MINUTES
}

export function isOffsetFor(sort: EntrySort, minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 0 && minutes <= longestOffset(sort)
}

/** A name that someone typed is no promise that a phone will ring. Only taking it oneself records an account. */
function isTakenByMember({ responsible, section }: DatedEntry): boolean {
  return section.participants.some(({ accountId }) => accountId === responsible?.accountId)
}

/** Whether an entry rings for this person while they have no reminders of their own for it. */
export function isMeantFor(entry: DatedEntry, { isMe, onlyMyVisits }: Listener): boolean {
  if (entry.sort === 'visit' && onlyMyVisits) return entry.occurrence.ride.state === 'needed' || isMine(entry, isMe)
  switch (entry.ringsFor) {
    case 'everyone':
      return true
    case 'responsible':
      return isMine(entry, isMe) || (entry.section.role === 'owner' && !isTakenByMember(entry))
    case 'editors':
      return entry.section.role !== 'viewer'
    case 'nobody':
      return false
  }
}

/** The offsets that ring for this person unless they set their own. */
export function usualOffsets(entry: DatedEntry, listener: Listener): readonly number[] {
  return isMeantFor(entry, listener) ? entry.reminderMinutes : []
}

/** The offsets that ring on this phone: the person's own if they set any, and none if they muted it. */
export function offsetsFor(entry: DatedEntry, listener: Listener): number[] {
  const offsets = new Set(listener.ownReminders[entry.seriesId] ?? usualOffsets(entry, listener))
  return [...offsets].filter((minutes) => isOffsetFor(entry.sort, minutes)).slice(0, MAX_REMINDERS)
}
