import { nextOccurrences, occurrencesIn, pastOccurrences, type Occurrence } from '@tendfold/core/calendar'
import { instantOf } from '@tendfold/core/time'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { appointment, contentOf, item, part } from './content'

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']
const MODELLED_DAYS = 1500
/** Days are counted from a Monday, on which weeks start. */
const dateAt = (number: number) => new Date(Date.UTC(2024, 0, 1 + number))
const dayAt = (number: number) => dateAt(number).toISOString().slice(0, 10)

const zones = fc.constantFrom(
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago'
)
const seriesSpecs = fc.record({
  kind: fc.constantFrom('once', 'daily', 'weekly', 'monthlyByDate', 'monthlyByWeekday', 'yearly'),
  start: fc.nat(500),
  every: fc.integer({ min: 1, max: 4 }),
  weekdays: fc.uniqueArray(fc.nat(6)),
  time: fc.constantFrom('', '00:00', '01:30', '09:00', '23:00'),
  extraDays: fc.constantFrom(0, 0, 1, 12),
  timeZone: zones,
  ending: fc.constantFrom('never', 'count', 'until'),
  extent: fc.integer({ min: 1, max: 300 }),
  changes: fc.uniqueArray(fc.record({ after: fc.nat(14), movedTo: fc.option(fc.nat(700)) }), {
    selector: ({ after }) => after,
  }),
})
type Spec = typeof seriesSpecs extends fc.Arbitrary<infer Value> ? Value : never

function picks({ kind, start, every, weekdays }: Spec, number: number) {
  const [first, date] = [dateAt(start), dateAt(number)]
  const months = (date.getUTCFullYear() - first.getUTCFullYear()) * 12 + date.getUTCMonth() - first.getUTCMonth()
  const sameDate = date.getUTCDate() === first.getUTCDate()
  const sameWeekday = date.getUTCDay() === first.getUTCDay()
  const weeks = Math.floor(number / 7) - Math.floor(start / 7)
  return {
    once: number === start,
    daily: (number - start) % every === 0,
    weekly: weeks % every === 0 && (sameWeekday || weekdays.includes(date.getUTCDay())),
    monthlyByDate: months % every === 0 && sameDate,
    monthlyByWeekday:
      months % every === 0 && sameWeekday && Math.ceil(date.getUTCDate() / 7) === Math.ceil(first.getUTCDate() / 7),
    yearly: months % (12 * every) === 0 && sameDate,
  }[kind]
}

/** Looks at every day in turn. */
function model(spec: Spec, id: string) {
  const { start, time, extraDays, timeZone, ending, extent } = spec
  const found = []
  let picked = 0
  for (let number = start; number < MODELLED_DAYS; number++) {
    const hasEnded = (ending === 'count' && picked === extent) || (ending === 'until' && number > start + extent)
    const isPicked = !hasEnded && picks(spec, number)
    const change = spec.changes.find(({ after }) => start + after === number)
    if (isPicked) picked++
    else if (typeof change?.movedTo !== 'number') continue
    const first = change?.movedTo ?? number
    const last = first + extraDays
    found.push({
      key: `${id}/${dayAt(number)}`,
      status: change?.movedTo === null ? 'skipped' : 'scheduled',
      number,
      isPicked,
      allDay: !time,
      first,
      last,
      startAt: instantOf(dayAt(first), time || '00:00', timeZone),
      endAt: time ? instantOf(dayAt(last), '23:30', timeZone) : instantOf(dayAt(last + 1), '00:00', timeZone),
    })
  }
  // A moved visit stays booked, unless there is no series at all or it stops before both of the visit's dates.
  const lastPicked = found.findLast(({ isPicked }) => isPicked)?.number
  const isDropped = ({ number, isPicked, first }) =>
    !isPicked && (spec.kind === 'once' || lastPicked === undefined || (picks(spec, number) && first > lastPicked))
  return found.map(({ number, isPicked, ...visit }) =>
    isDropped({ number, isPicked, ...visit }) ? { ...visit, status: 'dropped' } : visit
  )
}

function recordsOf({ kind, start, every, weekdays, time, extraDays, timeZone, ending, extent, changes }: Spec) {
  const first = dateAt(start)
  const frequency = {
    once: undefined,
    daily: 'DAILY',
    weekly: `WEEKLY;BYDAY=${[...new Set([first.getUTCDay(), ...weekdays])].map((day) => WEEKDAYS[day])}`,
    monthlyByDate: 'MONTHLY',
    monthlyByWeekday: `MONTHLY;BYDAY=${Math.ceil(first.getUTCDate() / 7)}${WEEKDAYS[first.getUTCDay()]}`,
    yearly: 'YEARLY',
  }[kind]
  const endings = {
    never: undefined,
    count: { type: 'count', count: extent },
    until: { type: 'until', day: dayAt(start + extent) },
  } as const
  const partAt = (number: number) =>
    part(`${dayAt(number)} ${time}`.trim(), {
      extraDays,
      timeZone,
      endTime: time ? '23:30' : undefined,
      rule: frequency && `FREQ=${frequency};INTERVAL=${every}`,
      ending: endings[ending],
    })
  const series = appointment(partAt(start))
  const children = changes.map(({ after, movedTo }) => {
    const timing = movedTo === null ? undefined : partAt(movedTo).timing
    return item(
      'scheduleChange',
      { originalDate: dayAt(start + after), status: timing ? 'scheduled' : 'skipped', timing },
      series
    )
  })
  return { series, children }
}

const summary = (list: (Occurrence | ReturnType<typeof model>[number])[]) =>
  list.map(({ key, status, startAt, endAt }) => `${key} ${status} ${startAt} ${endAt}`)

it('expands random series as a day-by-day model does', () => {
  const queries = fc.record({
    from: fc.nat(700),
    length: fc.nat(200),
    hour: fc.nat(23),
    count: fc.nat(30),
    timeZone: zones,
  })
  const property = fc.property(fc.array(seriesSpecs, { minLength: 1, maxLength: 6 }), queries, (specs, query) => {
    const stored = specs.map(recordsOf)
    const content = contentOf(...stored.flatMap(({ series, children }) => [series, ...children]))
    const all = specs
      .flatMap((spec, index) => model(spec, stored[index]!.series.id))
      .sort((a, b) => a.startAt - b.startAt || Number(b.allDay) - Number(a.allDay) || (a.key < b.key ? -1 : 1))

    const { from, count, timeZone } = query
    const to = from + query.length
    const [opens, closes] = [instantOf(dayAt(from), '00:00', timeZone), instantOf(dayAt(to + 1), '00:00', timeZone)]
    const inPeriod = all.filter((each) =>
      each.allDay ? each.first <= to && each.last >= from : each.startAt < closes && each.endAt > opens
    )
    expect(summary(occurrencesIn(content, { firstDay: dayAt(from), lastDay: dayAt(to), timeZone }))).toEqual(
      summary(inPeriod)
    )

    const now = dateAt(from).getTime() + query.hour * 3_600_000
    const isModelled = ({ startAt }: { startAt: number }) => startAt < dateAt(MODELLED_DAYS - 2).getTime()
    const next = all.filter(({ endAt }) => endAt > now).slice(0, count)
    expect(summary(nextOccurrences(content, now, count).filter(isModelled))).toEqual(summary(next.filter(isModelled)))
    const past = all.filter(({ endAt }) => endAt <= now).reverse()
    expect(summary(pastOccurrences(content, now, count))).toEqual(summary(past.slice(0, count)))
  })
  fc.assert(property, { seed: 20270301, numRuns: 200 })
})
