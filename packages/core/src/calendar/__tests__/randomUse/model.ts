// What a phone should hold, worked out the slow and plain way. It imports nothing from the app.
export const MINUTE = 60_000
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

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
  deletedRelatives: Set<string>
}

export const noData = (): Data => ({ appointments: new Map(), deletedRelatives: new Set() })

export function pass(from: Data, to: Data) {
  for (const name of from.deletedRelatives) to.deletedRelatives.add(name)
  for (const [id, appointment] of from.appointments) {
    if (appointment.version > (to.appointments.get(id)?.version ?? -1))
      to.appointments.set(id, structuredClone(appointment))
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

export const utcDay = (instant: number) => new Date(instant).toISOString().slice(0, 10)
export const dayAfter = (day: string, count: number) => utcDay(Date.parse(day) + count * DAY)

const formats = new Map<string, Intl.DateTimeFormat>()
const instants = new Map<string, number>()

/** Tries every half hour until the zone's clocks show the time. One that they skip is taken an hour on. */
function instantOf(day: string, time: string, timeZone: string) {
  const key = `${day} ${time} ${timeZone}`
  if (instants.has(key)) return instants.get(key)!
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }))
  }
  for (const wall of [0, HOUR].map((later) => Date.parse(`${day}T${time}Z`) + later)) {
    const text = new Date(wall).toISOString().slice(0, 16).replace('T', ' ')
    for (let at = wall - 13 * HOUR; at <= wall + 8 * HOUR; at += HOUR / 2) {
      if (formats.get(timeZone)!.format(at) === text) return instants.set(key, at).get(key)!
    }
  }
  throw new Error(`No clock shows ${key}`)
}

interface Ring {
  key: string
  at: number
  start: number
  title: string
}

export class PhoneModel {
  data = noData()
  names = false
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
    const { appointments, deletedRelatives } = this.data
    return [...appointments].filter(
      ([, { version, relative }]) => version < Infinity && !deletedRelatives.has(relative)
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

  private remind(visits: ReturnType<PhoneModel['visits']>) {
    const { now } = this
    const ahead: Ring[] = []
    for (const { id, key, relative, start, off, ...visit } of visits) {
      const expecting = this.heard.filter((ring) => ring.key === key && ring.start > now)
      for (const ring of expecting) ring.start = Math.max(ring.start, start)
      const offsets = off ? [] : (this.ownOffsets[id] ?? visit.offsets)
      const title = this.names ? `${visit.title} – ${relative}` : 'Upcoming appointment'
      const times = offsets.map((minutes) => start - minutes * MINUTE).filter((at) => at > now)
      ahead.push(...times.map((at) => ({ key, at, start, title })))
      const isOwed = offsets.length > 0 && times.length === 0 && start > now
      if (isOwed && !expecting.some((ring) => ring.start === start)) ahead.push({ key, at: now, start, title })
    }
    ahead.sort((one, other) => one.at - other.at || one.start - other.start || (one.key < other.key ? -1 : 1))
    const owed = ahead.splice(0, ahead.filter(({ at }) => at === now).length)
    this.ring(owed.slice(0, 20))
    this.heard.push(...owed.slice(20))
    this.waiting = ahead.slice(0, 60)
    if (ahead.length > 60) {
      this.waiting.push({
        key: '',
        at: ahead[59]!.at + MINUTE,
        start: 0,
        title: 'Open Tendfold to keep reminders coming',
      })
    }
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
