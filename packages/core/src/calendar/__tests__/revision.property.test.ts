import { endSeriesBefore, rideEdit, scheduleEdit } from '@tendfold/core/calendar'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { part } from './content'
import { diaryOf } from './diary'

/** Weeks count from Monday, March 1, and weekdays from Monday. */
const dayOf = (week: number, weekday: number) =>
  new Date(Date.UTC(2027, 2, 1 + 7 * week + weekday)).toISOString().slice(5, 10)

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('title', 'time', 'weekday', 'skip', 'ride', 'stop', 'lengthen'),
    scope: fc.constantFrom('one', 'following', 'all'),
    at: fc.nat(30),
    amount: fc.integer({ min: 1, max: 6 }),
  }),
  { maxLength: 12, size: 'max' }
)

it('edits a series as one would a plain list of its visits', () => {
  const property = fc.property(
    fc.integer({ min: 2, max: 8 }),
    fc.constantFrom(1, 2),
    steps,
    (count, interval, script) => {
      const diary = diaryOf(
        part('2027-03-02 05:00', { rule: `FREQ=WEEKLY;INTERVAL=${interval}`, ending: { type: 'count', count } })
      )
      const fresh = (usual = { title: 'Cardiology', time: '05:00', weekday: 1 }) => ({
        usual: { ...usual },
        own: {} as { title?: string; time?: string },
        status: 'scheduled',
        ride: 'none',
      })
      const visits = Array.from({ length: count }, () => fresh())
      // Dates that come back after a stop bring their arrangements along, which a plain list does not remember.
      let wasStopped = false

      for (const [turn, { kind, scope, at, amount }] of script.entries()) {
        const index = at % visits.length
        const visit = visits[index]!
        const date = dayOf(index * interval, visit.usual.weekday)
        if (kind === 'title' || kind === 'time') {
          const value = `${10 + turn}:00`
          diary.edit(date, scope, { [kind]: value })
          visit.own[kind] = scope === 'one' ? value : undefined
          if (scope !== 'one') for (const each of visits.slice(scope === 'all' ? 0 : index)) each.usual[kind] = value
        } else if (kind === 'weekday') {
          const weekday = (visit.usual.weekday + amount) % 7
          diary.edit(date, scope === 'all' ? scope : 'following', { day: dayOf(index * interval, weekday) })
          for (const each of visits.slice(index)) each.usual.weekday = weekday
        } else if (kind === 'skip') {
          diary.apply(scheduleEdit(diary.on(date), { status: 'skipped' }))
          visit.status = 'skipped'
        } else if (kind === 'ride') {
          diary.apply(rideEdit(diary.on(date), { name: 'Dan' }))
          visit.ride = 'taken'
        } else if (kind === 'lengthen' && !wasStopped) {
          diary.edit(date, 'all', { count: String(visits.push(fresh(visits.at(-1)!.usual)) - index) })
        } else if (kind === 'stop' && index > 0) {
          wasStopped = true
          diary.apply(...endSeriesBefore(diary.on(date), diary.content))
          visits.length = index
        }
        expect(
          diary
            .all()
            .map(({ timing, details, status, ride }) =>
              [timing.day.slice(5), timing.time, details.title, status, ride.state].join()
            )
        ).toEqual(
          visits.map(({ usual, own, status, ride }, week) =>
            [
              dayOf(week * interval, usual.weekday),
              own.time ?? usual.time,
              own.title ?? usual.title,
              status,
              ride,
            ].join()
          )
        )
      }
    }
  )
  fc.assert(property, { seed: 20270302, numRuns: 150 })
})
