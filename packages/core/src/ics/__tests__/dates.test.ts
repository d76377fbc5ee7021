import { describe, expect, test } from 'vitest'
import { event, local, zoneBlock } from './files'
import { read } from './reading'

const START = local('DTSTART', '20270301T0900')
const TWICE = 'RRULE:FREQ=WEEKLY;COUNT=2'
const central = (name: string) => zoneBlock(name, '-0600', '-0500', 'BYMONTH=3;BYDAY=2SU', 'BYMONTH=11;BYDAY=1SU')
const daysOf = ({ starts }: { starts: string[] }) => starts.map((start) => start.slice(0, 5))

describe('time zones, across New York’s clock change on March 14', () => {
  test.each([
    [':20270308T090000', '09:00', '09:00'],
    [':20270308T140000Z', '09:00', '10:00'],
    [';TZID=Europe/London:20270308T140000', '09:00', '10:00'],
    [';TZID="Pacific Standard Time":20270308T090000', '12:00', '12:00'],
    [';TZID=/example.org/2005_1/America/Denver:20270308T090000', '11:00', '11:00'],
    [';TZID=Clinic time:20270308T090000', '10:00', '10:00'],
    [';TZID=(UTC-06:00) Central Time:20270308T090000', '10:00', '10:00'],
  ])('DTSTART%s', async (start, before, after) => {
    const file = await read(
      event(`DTSTART${start}`, TWICE),
      central('Clinic time'),
      central('(UTC-06:00) Central Time')
    )
    expect(file.starts).toEqual([`03-08 ${before}`, `03-15 ${after}`])
    expect(file.caveats).toEqual(start.endsWith('Z') ? ['worldTime'] : [])
  })

  test('a one-off in UTC goes on the relative’s clock, unless that would change its instant', async () => {
    const { first } = await read(event('DTSTART:20270302T010000Z', 'DTEND:20270302T020000Z'))
    expect(first.timing).toEqual({
      day: '2027-03-01',
      time: '20:00',
      extraDays: 0,
      endTime: '21:00',
      timeZone: 'America/New_York',
    })
    expect((await read(event('DTSTART:20271107T063000Z'))).first.startAt).toBe(Date.parse('2027-11-07T06:30Z'))
  })

  test('a zone that is only close to a real one says so', async () => {
    const zone = zoneBlock('Odd', '-0600', '-0500', 'BYMONTH=4;BYDAY=1SU', 'BYMONTH=11;BYDAY=1SU')
    expect((await read(zone, event('DTSTART;TZID=Odd:20270208T090000', TWICE))).caveats).toEqual(['closestZone'])
  })

  test('a zone like no other serves a one-off, but not a series', async () => {
    const zone = zoneBlock('Odd', '-0520', '-0420', 'BYMONTH=4;BYDAY=1SU', 'BYMONTH=11;BYDAY=1SU')
    const start = 'DTSTART;TZID=Odd:20270208T090000'
    expect((await read(zone, event(start))).starts).toEqual(['02-08 09:20'])
    expect((await read(zone, event(start, TWICE))).refused).toEqual(['Cardiology: unknownZone'])
  })
})

test.each([
  [
    [START, 'DURATION:PT1H30M'],
    ['09:00', 0, '10:30'],
  ],
  [
    [local('DTSTART', '20270313T0900'), 'DURATION:P1D'],
    ['09:00', 1, '09:00'],
  ],
  [
    [local('DTSTART', '20270313T0900'), 'DURATION:PT24H'],
    ['09:00', 1, '10:00'],
  ],
  [
    [START, 'DTEND;TZID=America/Chicago:20270301T090000'],
    ['09:00', 0, '10:00'],
  ],
  [
    ['DTSTART;VALUE=DATE:20270301', 'DTEND;VALUE=DATE:20270304'],
    [undefined, 2, undefined],
  ],
  [
    ['DTSTART:20270301', 'DTEND:20270301'],
    [undefined, 0, undefined],
  ],
  [
    ['DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270301', 'DURATION:P1W'],
    [undefined, 6, undefined],
  ],
  [
    [local('DTSTART', '20270301T0000'), local('DTEND', '20270302T0000'), 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
    [undefined, 0, undefined],
  ],
])('the length of %j', async (lines, expected) => {
  const { time, extraDays, endTime } = (await read(event(...lines))).first.timing
  expect([time, extraDays, endTime]).toEqual(expected)
})

describe('repeats from Monday, March 1', () => {
  test.each([
    ['FREQ=DAILY;UNTIL=20270303', ['03-01', '03-02', '03-03']],
    ['FREQ=DAILY;UNTIL=20270303T140000Z', ['03-01', '03-02', '03-03']],
    ['FREQ=DAILY;UNTIL=20270303T135959Z', ['03-01', '03-02']],
    ['FREQ=DAILY;UNTIL=20270303T090000', ['03-01', '03-02', '03-03']],
    ['FREQ=DAILY;UNTIL=20270201', ['03-01']],
    ['FREQ=MONTHLY;INTERVAL=6;UNTIL=99991231T235959Z', ['03-01', '09-01']],
    ['FREQ=DAILY;COUNT=2;UNTIL=20270310', ['03-01', '03-02']],
    ['FREQ=DAILY;COUNT=9;UNTIL=20270302', ['03-01', '03-02']],
    ['count=2;freq=daily;byhour=9;byminute=0;', ['03-01', '03-02']],
    ['FREQ=WEEKLY;BYDAY=WE;COUNT=3', ['03-01', '03-03', '03-10']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1;COUNT=3', ['03-01', '04-01', '05-03']],
  ])('%s', async (rule, days) => expect(daysOf(await read(event(START, `RRULE:${rule}`)))).toEqual(days))

  test.each(['20270302', '20270302T000000Z', '20270301T230000Z', '20270302T235959Z', '20270303T075959Z'])(
    'an all-day series that ends at %s has two days',
    async (until) => {
      const file = await read(event('DTSTART;VALUE=DATE:20270301', `RRULE:FREQ=DAILY;UNTIL=${until}`))
      expect(file.starts).toEqual(['03-01', '03-02'])
    }
  )

  test('EXDATE skips a date in any of its forms, and RDATE adds one', async () => {
    const skips = [
      local('EXDATE', '20270301T0900', '20270302T0900'),
      'EXDATE:20270303T140000Z',
      'EXDATE;VALUE=DATE:20270304',
    ]
    const added = [local('RDATE', '20270305T0900', '20270320T1100'), 'RDATE;VALUE=PERIOD:20270321T120000Z/PT3H']
    const file = await read(event(START, 'DURATION:PT30M', 'RRULE:FREQ=DAILY;COUNT=5', ...skips, ...added))
    expect(file.starts).toEqual(['03-05 09:00', '03-20 11:00', '03-21 08:00'])
    expect(file.occurrences.slice(-2).map(({ timing }) => timing.endTime)).toEqual(['11:30', '11:00'])
  })

  test('an EXDATE at another time skips nothing, and says so', async () => {
    const file = await read(event(START, TWICE, local('EXDATE', '20270308T1000')))
    expect([daysOf(file), file.caveats]).toEqual([['03-01', '03-08'], ['unmatchedSkip']])
  })
})

describe('RECURRENCE-ID', () => {
  const series = event(START, 'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=4', 'LOCATION:Lakeside')
  const second = local('RECURRENCE-ID', '20270308T0900')
  const onward = local('RECURRENCE-ID;RANGE=THISANDFUTURE', '20270308T0900')
  const tuesday = local('DTSTART', '20270309T1400')

  test('moves or cancels one date, also from before its series', async () => {
    const cancelled = event('RECURRENCE-ID:20270315T130000Z', 'STATUS:CANCELLED')
    const file = await read(event(second, tuesday, 'SUMMARY:Echo'), series, cancelled)
    expect(file.starts).toEqual(['03-01 09:00', '03-09 14:00', '03-22 09:00'])
    expect(file.occurrences[1]).toMatchObject({ moved: true, details: { title: 'Echo', location: 'Lakeside' } })
  })

  test('stands alone without its series', async () => {
    expect((await read(event(second, tuesday))).starts).toEqual(['03-09 14:00'])
  })

  test('names a date of an all-day series by a midnight elsewhere', async () => {
    const moved = event('RECURRENCE-ID;TZID=Asia/Tokyo:20270308T000000', 'DTSTART;VALUE=DATE:20270310')
    expect((await read(event('DTSTART;VALUE=DATE:20270301', TWICE), moved)).starts).toEqual(['03-01', '03-10'])
  })

  test('THISANDFUTURE moves the rest, whose dates keep their old names', async () => {
    const cancelled = event(local('RECURRENCE-ID', '20270315T0900'), 'STATUS:CANCELLED')
    expect((await read(series, event(onward, tuesday), cancelled)).starts).toEqual([
      '03-01 09:00',
      '03-09 14:00',
      '03-23 14:00',
    ])
  })

  test('THISANDFUTURE takes the last date along', async () => {
    const file = await read(event(START, 'RRULE:FREQ=WEEKLY;UNTIL=20270315'), event(onward, tuesday))
    expect(daysOf(file)).toEqual(['03-01', '03-09', '03-16'])
  })

  test('THISANDFUTURE cancels the rest', async () => {
    expect(daysOf(await read(series, event(onward, 'STATUS:CANCELLED')))).toEqual(['03-01'])
  })
})
