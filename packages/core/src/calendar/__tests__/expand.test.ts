import {
  daysSpanned,
  findOccurrence,
  nextOccurrences,
  occurrencesIn,
  pastOccurrences,
  recordOf,
  rideEdit,
  scheduleEdit,
  visitNotesEdit,
  type Occurrence,
} from '@tendfold/core/calendar'
import { wallClockAt } from '@tendfold/core/time'
import { describe, expect, it } from 'vitest'
import { NEW_YORK, appointment, contentOf, item, part } from './content'

const MARCH = { firstDay: '2027-03-01', lastDay: '2027-03-31', timeZone: NEW_YORK }
const NOW = Date.parse('2027-03-01T05:00Z')
const WEEKLY = { rule: 'FREQ=WEEKLY' }
const days = (occurrences: Occurrence[]) => occurrences.map(({ timing }) => timing.day)

describe('time zones', () => {
  it('keeps 7:00 for the relative across a clock change that Phoenix does not have', () => {
    const weeks = nextOccurrences(contentOf(appointment(part('2027-03-08 07:00', WEEKLY))), NOW, 2)
    expect(weeks.map(({ startAt }) => wallClockAt(startAt, NEW_YORK).time)).toEqual(['07:00', '07:00'])
    expect(weeks.map(({ startAt }) => wallClockAt(startAt, 'America/Phoenix').time)).toEqual(['05:00', '04:00'])
  })

  it('moves a skipped time forward with its length, on that day only', () => {
    const content = contentOf(appointment(part('2027-03-14 02:30', { rule: 'FREQ=DAILY', endTime: '03:15' })))
    const clocks = nextOccurrences(content, NOW, 2).map(({ startAt, endAt }) =>
      [startAt, endAt].map((at) => wallClockAt(at, NEW_YORK).time).join('-')
    )
    expect(clocks).toEqual(['03:30-04:15', '02:30-03:15'])
  })

  it('lists an all-day stay under the same days everywhere, and while it is under way', () => {
    const content = contentOf(appointment(part('2027-02-10', { extraDays: 19 })))
    const [stay] = occurrencesIn(content, MARCH)
    expect(daysSpanned(stay!, 'Pacific/Auckland')).toEqual({ firstDay: '2027-02-10', lastDay: '2027-03-01' })
    expect(nextOccurrences(content, NOW, 5)).toEqual([stay])
    expect(pastOccurrences(content, NOW, 5)).toEqual([])
  })
})

describe('a series', () => {
  const series = appointment(part('2027-03-01 09:00', { ...WEEKLY, needsRide: true }))

  it('keeps a skip, a move and its driver under a new title', () => {
    const { timing } = part('2027-03-17 14:00')
    const content = contentOf(
      { ...series, data: { ...series.data, parts: [part('2027-03-01 09:00', { ...WEEKLY, title: 'Dialysis' })] } },
      item('scheduleChange', { originalDate: '2027-03-08', status: 'skipped' }, series),
      item('scheduleChange', { originalDate: '2027-03-15', status: 'scheduled', timing }, series),
      item('ride', { originalDate: '2027-03-15', driver: { name: 'Dan' } }, series)
    )
    expect(occurrencesIn(content, MARCH).slice(1, 3)).toMatchObject([
      { originalDate: '2027-03-08', status: 'skipped' },
      {
        moved: true,
        timing: { day: '2027-03-17', time: '14:00' },
        details: { title: 'Dialysis' },
        ride: { driver: { name: 'Dan' } },
      },
    ])
  })

  it.each([
    { type: 'count', count: 7 },
    { type: 'until', day: '2027-05-03' },
  ] as const)('has three and seven visits when split at the fourth, ending by $type', (ending) => {
    const split = appointment(
      part('2027-03-01 09:00', { ...WEEKLY, ending: { type: 'count', count: 3 } }),
      part('2027-03-22 11:00', { ...WEEKLY, ending })
    )
    const times = nextOccurrences(contentOf(split), NOW, 50).map(({ timing }) => timing.time)
    expect(times).toEqual([...Array(3).fill('09:00'), ...Array(7).fill('11:00')])
  })

  it('marks only the occurrence whose record is waiting to sync', () => {
    const ride = { ...item('ride', { originalDate: '2027-03-08', driver: { name: 'Dan' } }, series), pending: true }
    const states = nextOccurrences(contentOf(series, ride), NOW, 2).map(
      ({ pending, ride }) => `${pending} ${ride.state}`
    )
    expect(states).toEqual(['false needed', 'true taken'])
  })

  it('is found by original date, and by nothing else', () => {
    const content = contentOf(series, { ...appointment(part('2027-03-02')), parentId: series.id, isConflictCopy: true })
    expect(findOccurrence(content, series.id)?.originalDate).toBe('2027-03-01')
    expect(findOccurrence(content, series.id, '2037-03-02')?.timing.day).toBe('2037-03-02')
    for (const date of ['2027-03-02', '2027-02-22', '2028-99-99', 'soon']) {
      expect(findOccurrence(content, series.id, date)).toBeUndefined()
    }
    expect(occurrencesIn(content, MARCH)).toHaveLength(5)
  })

  it('can be searched though it never ends', () => {
    const content = contentOf(series, item('visitNotes', { originalDate: '2027-06-07', text: 'Low iron' }, series))
    expect(days(nextOccurrences(content, NOW, 9, (each) => Boolean(recordOf(each, 'visitNotes'))))).toEqual([
      '2027-06-07',
    ])
  })

  it('is followed across gaps of decades, and to a shorter month', () => {
    const screening = contentOf(appointment(part('1990-05-01', { rule: 'FREQ=YEARLY;INTERVAL=25' })))
    expect(days(nextOccurrences(screening, NOW, 2))).toEqual(['2040-05-01', '2065-05-01'])
    expect(days(pastOccurrences(screening, NOW, 9))).toEqual(['2015-05-01', '1990-05-01'])
    const thirtieth = appointment(part('2027-01-30', { rule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1' }))
    expect(days(nextOccurrences(contentOf(thirtieth), 0, 3))).toEqual(['2027-01-30', '2027-02-28', '2027-03-30'])
  })

  it('is not expanded again when another appointment is edited', () => {
    const [before] = occurrencesIn(contentOf(series), MARCH)
    expect(occurrencesIn(contentOf(series, appointment(part('2027-03-20'))), MARCH)[0]).toBe(before)
  })

  it('gives each record of an occurrence its own id, the same on every device', () => {
    const idsOn = (copy: typeof series) =>
      nextOccurrences(contentOf(copy), NOW, 2)
        .flatMap((each) => [scheduleEdit(each, {}), rideEdit(each, null), visitNotesEdit(each, '')])
        .map((edit) => edit.op === 'put' && edit.id)
    expect(idsOn(structuredClone(series))).toEqual(idsOn(series))
    expect(new Set([...idsOn(series), ...idsOn({ ...series, data: { ...series.data, salt: 'other' } })]).size).toBe(12)
  })
})

describe('a bad record', () => {
  const sound = appointment(part('2027-03-05 10:00'))

  it.each([
    '',
    'junk',
    'FREQ=SECONDLY',
    'FREQ=DAILY;FREQ=SECONDLY',
    'FREQ=DAILY;BYHOUR=1,2',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;COUNT=3',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=MONTHLY;BYMONTHDAY=45',
  ])('with the rule "%s" shows once, flagged, beside the rest', (rule) => {
    const found = nextOccurrences(contentOf(appointment(part('2027-03-02 09:00', { rule })), sound), NOW, 9)
    expect(found.map(({ problem }) => problem)).toEqual(['rule', null])
  })

  it("with an unknown zone falls back on the relative's", () => {
    const cover = item('cover', { kind: 'calendar', displayName: 'Ruth', timeZone: NEW_YORK })
    const content = contentOf(cover, sound, appointment(part('2027-03-02 09:00', { timeZone: 'Mars/Olympus' })))
    expect(occurrencesIn(content, MARCH)).toMatchObject([
      { problem: 'zone', startAt: Date.parse('2027-03-02T14:00Z') },
      { problem: null },
    ])
  })
})
