import { deriveId } from '@tendfold/api'
import type { Day } from '../time'

/** Written in a copy's notes, since the phone's own event ids do not last. */
export interface Marker {
  appointmentId: string
  originalDate: Day
  /** Stands for the account that made the copy. */
  maker: string
  /** Tags that tell apart the account's devices, and its Calendar sections. */
  device: string
  section: string
}

const MARKER = /tendfold:([\w-]+)\/(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))\/([0-9a-f]{12})\/(\w{6})\/(\w{6})/

export function makerOf(accountId: string): string {
  return deriveId('deviceCopy', accountId).slice(-12)
}

export const tagOf = (randomId: string): string => randomId.slice(-6)

export function writeMarker({ appointmentId, originalDate, maker, device, section }: Marker): string {
  return `tendfold:${appointmentId}/${originalDate}/${maker}/${device}/${section}`
}

/** Finds it among whatever the user or the calendar's provider has added to the notes. */
export function readMarker(notes: string): Marker | undefined {
  const [, appointmentId, originalDate, maker, device, section] = MARKER.exec(notes) ?? []
  if (!appointmentId || !originalDate || !maker || !device || !section) return undefined
  return { appointmentId, originalDate, maker, device, section }
}
