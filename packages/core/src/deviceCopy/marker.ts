import { deriveId } from '@tendfold/api'
import { isDay, type Day } from '../time'

/** Written in a copy's notes, since the phone's own event ids do not last. */
export interface Marker {
  appointmentId: string
  originalDate: Day
  /** Stands for the account that made the copy. */
  maker: string
}

const MARKER = /tendfold:([\w-]+)\/(\d{4}-\d\d-\d\d)\/([0-9a-f]{12})/

export function makerOf(accountId: string): string {
  return deriveId('deviceCopy', accountId).slice(-12)
}

export function writeMarker({ appointmentId, originalDate, maker }: Marker): string {
  return `tendfold:${appointmentId}/${originalDate}/${maker}`
}

/** Finds it among whatever the user or the calendar's provider has added to the notes. */
export function readMarker(notes: string): Marker | undefined {
  const [, appointmentId, originalDate, maker] = MARKER.exec(notes) ?? []
  if (!appointmentId || !originalDate || !maker || !isDay(originalDate)) return undefined
  return { appointmentId, originalDate, maker }
}
