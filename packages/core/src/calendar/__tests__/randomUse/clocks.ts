// The models' own arithmetic of days and zones. It imports nothing from the app.
export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

/** The models ask the same questions after every step, and Intl is slow to answer. */
function remembered<Question extends unknown[], Answer>(ask: (...question: Question) => Answer) {
  const answers = new Map<string, Answer>()
  return (...question: Question) => {
    const key = question.join()
    return answers.get(key) ?? answers.set(key, ask(...question)).get(key)!
  }
}

export const utcDay = (instant: number) => new Date(instant).toISOString().slice(0, 10)
export const dayAfter = remembered((day: string, count: number) => utcDay(Date.parse(day) + count * DAY))

const formatIn = remembered(
  (timeZone: string) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
)

/** Such as "2027-03-01 09:00". */
export const clockAt = remembered((instant: number, timeZone: string) => formatIn(timeZone).format(instant))

/** Tries every half hour until the zone's clocks show the time. One that they skip is taken an hour on. */
export const instantOf = remembered((day: string, time: string, timeZone: string) => {
  for (const wall of [0, HOUR].map((later) => Date.parse(`${day}T${time}Z`) + later)) {
    const text = new Date(wall).toISOString().slice(0, 16).replace('T', ' ')
    for (let at = wall - 13 * HOUR; at <= wall + 8 * HOUR; at += HOUR / 2) if (clockAt(at, timeZone) === text) return at
  }
  throw new Error(`No clock in ${timeZone} shows ${day} ${time}`)
})
