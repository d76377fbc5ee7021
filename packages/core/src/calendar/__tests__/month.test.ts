import { monthOccurrences, monthStart, monthWeeks } from '@tendfold/core/calendar'
import { addDays, weekdayOf } from '@tendfold/core/time'
import { expect, test } from 'vitest'
import { NEW_YORK, appointment, contentOf, part } from './content'

test('turning the month from its last day skips none', () => {
  expect(monthStart('2027-01-31', 1)).toBe('2027-02-01')
  expect(monthStart('2027-03-31', -1)).toBe('2027-02-01')
  expect(monthStart('2027-01-15', -1)).toBe('2026-12-01')
})

test.each([0, 1, 6])('weeks that begin on weekday %i hold each month whole, with no spare week', (firstWeekday) => {
  for (let later = 0; later < 48; later++) {
    const first = monthStart('2026-01-01', later)
    const weeks = monthWeeks(first, firstWeekday)
    const days = weeks.flat()
    expect(weeks.map((week) => [weekdayOf(week[0]!), week.length])).toEqual(weeks.map(() => [firstWeekday, 7]))
    expect(days).toEqual(days.map((_, index) => addDays(days[0]!, index)))
    expect(weeks[0]).toContain(first)
    expect(weeks.at(-1)).toContain(addDays(monthStart(first, 1), -1))
  }
})

test('an entry is under each of the relative’s days that it covers', () => {
  const content = contentOf(
    appointment(part('2026-12-30', { title: 'Stay', extraDays: 3 })),
    appointment(part('2027-01-12 21:00', { title: 'Sleep study', extraDays: 1, endTime: '06:00' })),
    appointment(part('2027-01-20 22:00', { title: 'To midnight', extraDays: 1, endTime: '00:00' })),
    appointment(part('2027-02-01 03:00', { title: 'Call', timeZone: 'Europe/London' }))
  )
  const listed = [...monthOccurrences(content, '2027-01-08', NEW_YORK)].flatMap(([day, occurrences]) =>
    occurrences.map(({ details }) => `${day.slice(8)} ${details.title}`)
  )
  expect(listed).toEqual(['01 Stay', '02 Stay', '12 Sleep study', '13 Sleep study', '20 To midnight', '31 Call'])
})
