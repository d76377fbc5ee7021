import { instantOf, wallClockAt } from '@tendfold/core/time'
import type { DateInputProps } from './services'

type Mode = DateInputProps['mode']

/** No zone changed its clocks on this day, so every time of day can be picked. */
const STEADY_DAY = '2024-01-10'

/** The system's pickers deal in instants. A date is given as its noon, which no clock change moves to another day. */
export function toPickerDate(mode: Mode, value: string, zone: string): Date {
  return new Date(mode === 'date' ? instantOf(value, '12:00', zone) : instantOf(STEADY_DAY, value, zone))
}

export function fromPickerDate(mode: Mode, date: Date, zone: string): string {
  const { day, time } = wallClockAt(date.getTime(), zone)
  return mode === 'date' ? day : time
}
