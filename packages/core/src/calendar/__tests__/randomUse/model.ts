// What a phone should hold, worked out the slow and plain way. It imports nothing from the app.
import { HOUR, MINUTE, clockAt, dayAfter, instantOf, utcDay } from './clocks'
import { isLeft, statesOf, usualOffsets, type DatedItem } from './datedModel'

export interface Visit {
  day: string
  /** Null when it lasts all day. */
  time: string | null
  title: string
  offsets: number[]
}

/** A series is simply the list of all its visits, by original date. `own` is what was changed for one alone. */
export interface Appointment {
  relative: string
  zone: string
  visits: Record<string, { usual: Visit; own: Partial<Visit>; off: boolean }>
  /** Grows with each edit, and is Infinity once it is deleted. */
  version: number
}

export interface Data {
  appointments: Map<string, Appointment>
  items: Map<string, DatedItem>
  deletedRelatives: Set<string>
}

export const noData = (): Data => ({ appointments: new Map(), items: new Map(), deletedRelatives: new Set() })

export function pass(from: Data, to: Data) {
  for (const name of from.deletedRelatives) to.deletedRelatives.add(name)
  for (const table of ['appointments', 'items']) {
    for (const [id, row] of from[table]) {
      if (row.version > (to[table].get(id)?.version ?? -1)) to[table].set(id, structuredClone(row))
    }
  }
}

/** Only what the form changed spreads through the scope, and other visits keep what was changed for them alone. */
export function revise({ visits }: Appointment, date: string, patch: Partial<Visit>, scope: string) {
  const beyond = (fields: Partial<Visit>, base: Visit) =>
    Object.fromEntries(Object.entries(fields).filter(([name, value]) => String(value) !== String(base[name])))
  const edited = visits[date]!
  const shown = { ...edited.usual, ...edited.own }
  for (const [day, { usual }] of Object.entries(visits)) {
    if (scope === 'all' || (scope === 'following' && day >= date)) Object.assign(usual, beyond(patch, shown))
  }
  const wanted = { ...shown, ...patch }
  const own = beyond(wanted, edited.usual)
  edited.own = 'day' in own || 'time' in own ? { ...own, day: wanted.day, time: wanted.time } : own
}

interface Ring {
  key: string
  at: number
  start: number
  isVisit?: boolean
  title: string
}

export class PhoneModel {
  data = noData()
  names = false
  zone = 'America/New_York'
  ownOffsets: Record<string, number[]> = {}
  calendarId = 'home'
  /** By appointment id, or by relative's name. */
  copied: Record<string, boolean> = {}
  waiting: Ring[] = []
  /** Every ring so far. */
  rung: Ring[] = []
  /** The events in the chosen calendar, by visit. */
  events = new Map<string, string>()
  /** The rings that the user remembers, each with the start that they now expect. */
  private heard: Ring[] = []

  constructor(public now: number) {}

  live() {
    return this.undeleted(this.data.appointments)
  }

  liveItems() {
    return this.undeleted(this.data.items)
  }

  private undeleted<Row extends Appointment | DatedItem>(table: Map<string, Row>) {
    return [...table].filter(
      ([, { version, relative }]) => version < Infinity && !this.data.deletedRelatives.has(relative)
    )
  }

  setClock(now: number) {
    this.now = now
    this.ring(this.waiting.filter(({ at }) => at <= now))
    this.heard = this.heard.filter(({ at }) => at <= now)
  }

  catchUp() {
    const visits = this.visits()
    this.remind(visits)
    this.copy(visits)
  }

  private ring(rings: Ring[]) {
    this.rung.push(...rings)
    const isRepeated = (old: Ring) => rings.some(({ key, at }) => key === old.key && at === old.at)
    this.heard = [...this.heard.filter((old) => !isRepeated(old)), ...structuredClone(rings)]
  }

  private visits() {
    return this.live().flatMap(([id, { relative, zone, visits }]) =>
      Object.entries(visits).map(([date, { usual, own, off }], _, all) => {
        const { day, time, title, offsets } = { ...usual, ...own }
        const start = instantOf(day, time ?? '09:00', zone)
        const end = time ? start + HOUR : instantOf(dayAfter(day, 1), '00:00', zone)
        return {
          id,
          key: `${id}/${date}`,
          relative,
          zone,
          day,
          time,
          title,
          offsets,
          start,
          end,
          off,
          alone: all.length === 1,
        }
      })
    )
  }

  /** The dates of tasks, bills and papers, in the shape of visits. */
  private dues() {
    return this.liveItems().flatMap(([id, item]) =>
      statesOf(item, this.now).map((date) => ({
        ...item,
        id,
        key: `${id}/${date.day}`,
        day: date.day,
        start: instantOf(date.day, item.time ?? '09:00', item.zone),
        offsets: usualOffsets(item),
        off: !isLeft(date),
      }))
    )
  }

  /** Whole days keep the time of day. With no time it is 9:00, the phone's own if the relative's is night there. */
  private ringTime({ day, time, zone, start }, minutes: number, phoneZone: string) {
    const [days, elapsed] = minutes % 1440 === 0 ? [minutes / 1440, 0] : [0, minutes * MINUTE]
    const ringDay = dayAfter(day, -days)
    if (time) return days === 0 ? start - elapsed : instantOf(ringDay, clockAt(start, zone).slice(11), zone)
    const hour = Number(clockAt(instantOf(ringDay, '09:00', zone), phoneZone).slice(11, 13))
    return instantOf(ringDay, '09:00', hour >= 22 || hour < 7 ? phoneZone : zone) - elapsed
  }

  private remind(visits: ReturnType<PhoneModel['visits']>) {
    const { now } = this
    const ahead: Ring[] = []
    for (const entry of [...visits, ...this.dues()]) {
      const { id, key, relative, zone, start, off } = entry
      const heard = this.heard.filter((ring) => ring.key === key)
      const expecting = heard.filter((ring) => ring.start > now)
      for (const ring of expecting) ring.start = Math.max(ring.start, start)
      const offsets = off ? [] : (this.ownOffsets[id] ?? entry.offsets)
      const isVisit = !('kind' in entry)
      const privateTitle = isVisit ? 'Upcoming appointment' : 'Something is due'
      const ring = { key, start, isVisit, title: this.names ? `${entry.title} – ${relative}` : privateTitle }
      const times = offsets
        // What rang at the relative's 9:00 does not ring again at the phone's after a journey.
        .filter((minutes) => !heard.some(({ at }) => at === this.ringTime(entry, minutes, zone)))
        .map((minutes) => this.ringTime(entry, minutes, this.zone))
        .filter((at) => at > now)
      ahead.push(...times.map((at) => ({ ...ring, at })))
      const isOwed = offsets.length > 0 && times.length === 0 && start > now
      if (isOwed && !expecting.some((each) => each.start === start)) ahead.push({ ...ring, at: now })
    }
    ahead.sort((one, other) => one.at - other.at || one.start - other.start || (one.key < other.key ? -1 : 1))
    const owed = ahead.splice(0, ahead.filter(({ at }) => at === now).length)
    this.ring(owed.slice(0, 20))
    this.heard.push(...owed.slice(20))
    const reserved = ahead.filter(({ isVisit }) => isVisit).slice(0, 25)
    this.waiting = [...new Set([...reserved, ...ahead])].slice(0, 60)
    const gap = ahead.findIndex((ring) => !this.waiting.includes(ring))
    if (gap < 0) return
    const at = Math.min(ahead[gap]!.at, ahead[gap - 1]!.at + MINUTE)
    this.waiting.push({ key: '', at, start: 0, title: 'Open Tendfold to keep reminders coming' })
  }

  private copy(visits: ReturnType<PhoneModel['visits']>) {
    const lastDay = dayAfter(utcDay(this.now), 184)
    const before = this.events
    this.events = new Map()
    for (const { id, key, relative, day, time, title, start, end, off, alone } of visits) {
      if (off || !(this.copied[id] ?? this.copied[relative])) continue
      if (end <= this.now ? !before.has(key) : !alone && day > lastDay) continue
      this.events.set(key, `${time ? [start, end] : [day, day]} ${this.names ? `${title} – ${relative}` : title}`)
    }
  }
}
