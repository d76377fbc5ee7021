import { randomUUID } from 'node:crypto'
import {
  findClashes,
  followUpDraft,
  newDraft,
  nextOccurrences,
  partOf,
  validateDraft,
  type AppointmentDraft,
} from '@tendfold/core/calendar'
import { firstDayOf, patternOn, readPattern, writeRule } from '@tendfold/core/repeats'
import { describeRepeat } from '@tendfold/mobile/src/components/calendar/repeatWords'
import { describe, expect, it } from 'vitest'
import {
  NEW_YORK,
  appointment,
  contentOf,
  firstOf,
  item,
  part,
} from '../../packages/core/src/calendar/__tests__/content'
import { diaryOf } from '../../packages/core/src/calendar/__tests__/diary'

const now = Date.parse('2027-01-01T12:00Z')
const draft = (fields: Partial<AppointmentDraft> = {}) => ({
  ...newDraft({ newId: randomUUID, now, timeZone: NEW_YORK, defaultReminderMin: 60, day: '2027-03-02' }),
  title: 'Therapy',
  ...fields,
})

it.each([
  ['2027-01-31', 'month', '2027-02-28 2027-03-31 2027-04-30'],
  ['2028-01-30', 'month', '2028-02-29 2028-03-30 2028-04-30'],
  ['2027-01-29', 'month', '2027-02-28 2027-03-29 2027-04-29'],
  ['2028-02-29', 'year', '2029-02-28 2030-02-28 2031-02-28'],
] as const)('from %s, every %s goes on to %s', (day, unit, days) => {
  const rule = writeRule(patternOn(day, unit))
  const found = nextOccurrences(contentOf(appointment(partOf(draft({ day, rule })))), now, 4)
  expect(found.map(({ timing }) => timing.day).join(' ')).toBe(`${day} ${days}`)
  expect(readPattern(rule, day)).toEqual(patternOn(day, unit))
})

it.each([
  ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
  ['FREQ=WEEKLY', 'Every Tuesday'],
  ['FREQ=WEEKLY;BYDAY=FR,MO,WE;WKST=SU', 'Every Monday, Wednesday and Friday'],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks on Tuesday'],
  ['FREQ=MONTHLY', 'Every month on the 2nd'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=-1', 'Every month on the last Tuesday'],
  ['FREQ=MONTHLY;INTERVAL=6;BYDAY=1TU', 'Every 6 months on the first Tuesday'],
  ['FREQ=YEARLY', 'Every year on March 2'],
  ['FREQ=MONTHLY;BYMONTHDAY=31', 'Custom repeat'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15', 'Custom repeat'],
  ['FREQ=MONTHLY;BYDAY=1TU,3TU', 'Every month on the first and third Tuesday'],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=3,1', 'Every month on the first and third Tuesday'],
  ['FREQ=MONTHLY;BYDAY=1TU,3WE', 'Custom repeat'],
  ['FREQ=MONTHLY;BYDAY=1TU,5TU', 'Custom repeat'],
  ['FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=1', 'Custom repeat'],
  ['FREQ=WEEKLY;BYMONTH=6', 'Custom repeat'],
  ['FREQ=YEARLY;BYMONTHDAY=2', 'Custom repeat'],
])('words %s as "%s"', (rule, words) => {
  const repeating = part('2027-03-02 09:00', { rule, ending: { type: 'until', day: '2027-09-30' } })
  expect(describeRepeat(repeating, 'full')).toBe(`${words} until September 30`)
})

it('starts on the first chosen weekday', () => {
  expect(firstDayOf(draft({ rule: 'FREQ=WEEKLY;BYDAY=MO,FR' }))).toBe('2027-03-05')
  expect(firstDayOf(draft({ rule: 'FREQ=WEEKLY;BYDAY=MO', every: '2' }))).toBe('2027-03-15')
})

it.each<[Partial<AppointmentDraft>, object]>([
  [{ rule: 'FREQ=WEEKLY;BYDAY=' }, { rule: 'noWeekday' }],
  [
    { every: '0', ends: 'count', count: '2.5' },
    { every: 'invalid', count: 'invalid' },
  ],
  [{ ends: 'until' }, { until: 'required' }],
  [{ ends: 'until', until: '2027-03-04' }, { until: 'noOccurrence' }],
  [{ ends: 'until', until: '2027-03-05', every: ' 2 ' }, {}],
])('checks the repeat %j', (fields, problems) => {
  expect(validateDraft(draft({ rule: 'FREQ=WEEKLY;BYDAY=FR', ...fields }))).toEqual(problems)
})

it('starts a follow-up as a new one-off that is still ahead', () => {
  const series = appointment(part('2027-01-07 14:00', { rule: 'FREQ=DAILY', location: 'Ward 4', notes: 'Fast' }))
  const blank = draft()
  expect(followUpDraft(firstOf(series), blank)).toMatchObject({
    id: blank.id,
    day: '2027-03-04',
    time: '14:00',
    rule: '',
    location: 'Ward 4',
    notes: '',
  })
})

describe('clashes', () => {
  const cancelled = appointment(part('2027-03-02 09:00'))
  const content = contentOf(
    cancelled,
    item('scheduleChange', { originalDate: '2027-03-02', status: 'cancelled' }, cancelled),
    appointment(part('2027-03-01', { extraDays: 3 })),
    appointment(part('2027-03-01 08:00', { rule: 'FREQ=DAILY', endTime: '16:00', routine: true })),
    appointment(part('2027-03-02 10:00', { title: 'Right after' })),
    appointment(part('2027-03-03 00:15', { title: 'After midnight' })),
    appointment(part('2027-03-14 03:45', { title: 'After the clocks change' })),
    appointment(part('2027-03-16 06:30', { title: 'Out west', timeZone: 'America/Los_Angeles' }))
  )
  it.each<[Partial<AppointmentDraft>, string[]]>([
    [{}, []],
    [{ endTime: '10:01' }, ['Right after']],
    [{ rule: 'FREQ=WEEKLY' }, ['Out west']],
    [{ rule: 'FREQ=WEEKLY', ends: 'count', count: '2' }, []],
    [{ allDay: true }, []],
    [{ endTime: '10:01', routine: true }, []],
    [{ time: '23:30' }, ['After midnight']],
    [{ day: '2027-03-14', time: '02:30', endTime: '03:00' }, ['After the clocks change']],
  ])('of %j are %j', (fields, titles) => {
    expect(findClashes(draft(fields), { content, now }).map(({ details }) => details.title)).toEqual(titles)
  })

  it('cover other relatives’ visits, earliest first', () => {
    const others = [contentOf(appointment(part('2027-03-09 09:30', { title: 'Walter’s dentist' })))]
    const clashes = findClashes(draft({ rule: 'FREQ=WEEKLY' }), { content, others, now })
    expect(clashes.map(({ details }) => details.title)).toEqual(['Walter’s dentist', 'Out west'])
  })

  it('leave out the visit itself, but not the one of its series that it is moved onto', () => {
    const diary = diaryOf(part('2027-03-02 09:00', { rule: 'FREQ=WEEKLY' }))
    const context = { content: diary.content, now, edited: diary.on('03-02') }
    expect(findClashes(diary.draft('03-02', {}), context)).toEqual([])
    expect(findClashes(diary.draft('03-02', { day: '03-09' }), context)).toEqual([diary.on('03-09')])
  })
})
