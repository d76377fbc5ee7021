import { findOccurrence } from '@tendfold/core/calendar'
import { describeWhen } from '../when'
import { expect, test } from 'vitest'
import {
  NEW_YORK,
  appointment,
  contentOf,
  part,
  type PartFields,
} from '../../../../../packages/core/src/calendar/__tests__/content'

function wordsFor(start: string, fields: PartFields = {}, phoneZone = NEW_YORK) {
  const visit = appointment(part(start, fields))
  const viewpoint = { now: Date.parse('2027-01-08T14:00Z'), relativeName: 'Ruth', relativeZone: NEW_YORK, phoneZone }
  const { day, time, yours } = describeWhen(findOccurrence(contentOf(visit), visit.id)!, viewpoint)
  return [day, time, yours].flatMap((line) => line?.replace(/\s/g, ' ') ?? [])
}

test('an end shows only if one was given, and a year only if it is another', () => {
  expect(wordsFor('2027-01-09 10:00', { endTime: '10:45' })).toEqual([
    'Tomorrow · Saturday, January 9',
    '10:00 AM – 10:45 AM',
  ])
  expect(wordsFor('2026-10-02 15:00')).toEqual(['Friday, October 2, 2026', '3:00 PM'])
})

test('someone elsewhere reads both times, across a clock change', () => {
  expect(wordsFor('2027-03-08 07:00', {}, 'America/Phoenix')).toEqual([
    'Monday, March 8',
    '7:00 AM for Ruth',
    '5:00 AM your time',
  ])
  expect(wordsFor('2027-03-15 07:00', {}, 'America/Phoenix')).toContain('4:00 AM your time')
  expect(wordsFor('2027-03-15 07:00', {}, 'America/Toronto')).toEqual(['Monday, March 15', '7:00 AM'])
})

test('someone on another date reads their own weekday, and no "Today"', () => {
  expect(wordsFor('2027-01-08 15:00', {}, 'Pacific/Auckland')).toEqual([
    'Friday, January 8',
    '3:00 PM for Ruth',
    'Saturday 9:00 AM your time',
  ])
})

test('an all-day stay has the same days everywhere', () => {
  expect(wordsFor('2027-02-01', { extraDays: 2 }, 'Pacific/Auckland')).toEqual([
    'Monday, February 1 – Wednesday, February 3',
    'All day',
  ])
})
