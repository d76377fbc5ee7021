import { expect, test } from 'vitest'

const NOON_UTC_IN_JULY = {
  'America/Los_Angeles': '05:00',
  'Europe/London': '13:00',
  'Asia/Kolkata': '17:30',
  'Pacific/Auckland': '00:00',
}

test('the process keeps the time of the zone that its project is named for', ({ task }) => {
  expect(new Date('2027-07-01T12:00Z').toTimeString().slice(0, 5)).toBe(NOON_UTC_IN_JULY[task.file.projectName])
})
