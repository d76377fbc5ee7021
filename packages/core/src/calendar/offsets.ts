export const MAX_REMINDERS = 3
export const MAX_REMINDER_MINUTES = 10_080
/** The reminders of an all-day appointment count back from this time. */
export const ALL_DAY_TIME = '09:00'

export function isOffset(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_REMINDER_MINUTES
}

/** Checks an appointment's reminders, or one person's own. An offset given twice counts once. */
export function offsetsProblem(minutes: readonly number[]): 'offsetOutOfRange' | 'tooManyReminders' | undefined {
  if (!minutes.every(isOffset)) return 'offsetOutOfRange'
  return new Set(minutes).size > MAX_REMINDERS ? 'tooManyReminders' : undefined
}
