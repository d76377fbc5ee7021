import { endSeriesBefore, occurrencesIn } from '@tendfold/core/calendar'
import { changedGroups, merge } from '@tendfold/core/items'
import { addDays } from '@tendfold/core/time'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { outlineOf } from '../../items/series/outline'
import { partsOf, timelinesOf } from '../../items/series/timelines'
import { appointment, contentOf, NEW_YORK, part } from './content'
import { diaryOf } from './diary'

const SEEDED = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 100) }
const GROUP_OF = { title: 'title', location: 'location', time: 'timing', days: 'repeat', stop: 'repeat' }

const repeats = fc.record({
  rule: fc.constantFrom('FREQ=WEEKLY', 'FREQ=WEEKLY;INTERVAL=2', 'FREQ=WEEKLY;BYDAY=TU,FR', 'FREQ=MONTHLY'),
  ending: fc.constantFrom(undefined, { type: 'count', count: 8 }, { type: 'until', day: '2027-07-31' }),
})
const steps = fc.record({ what: fc.constantFrom(...Object.keys(GROUP_OF)), at: fc.nat(5), pick: fc.nat(2) })
const histories = fc.array(steps, { maxLength: 3 })

function visitsOf(parts) {
  const period = { firstDay: '2027-01-01', lastDay: '2027-10-31', timeZone: NEW_YORK }
  return occurrencesIn(contentOf(appointment(...parts)), period).map(({ originalDate, timing, details }) => ({
    originalDate,
    ...timing,
    ...details,
  }))
}

/** The parts after one change from a visit on, made as the screens make it. */
function after(parts, { what, at, pick }) {
  const diary = diaryOf(...parts)
  const visits = diary.all().slice(0, at + 1)
  const visit = visits.at(-1)!
  const date = visit.originalDate.slice(5)
  const fields = {
    title: { title: `Title ${pick}` },
    location: { location: `Ward ${pick}` },
    time: { time: `1${pick}:00` },
    days: { day: addDays(visit.originalDate, [-1, 1, 2][pick]!).slice(5) },
  }[what]
  const scope = fields && diary.scopes(date, fields).find((each) => each !== 'one')
  if (scope) diary.edit(date, scope, fields)
  if (!fields && visits.length > 1) diary.apply(...endSeriesBefore(visit, diary.content))
  return diary.all()[0]!.appointment.data.parts
}

const seriesAfter = (repeat, history) => history.reduce(after, [part('2027-03-02 09:00', repeat)])
const version = (parts, name, editedAt) => ({
  type: 'appointment' as const,
  data: { salt: 'salt', parts },
  editedBy: { accountId: name, name },
  editedAt,
})

it('a series that is taken apart and put together has the same visits', () => {
  const property = fc.property(repeats, fc.array(steps, { maxLength: 6 }), (repeat, history) => {
    const parts = seriesAfter(repeat, history)
    expect(visitsOf(partsOf(outlineOf(parts), timelinesOf(parts)))).toEqual(visitsOf(parts))
  })
  fc.assert(property, SEEDED)
})

it('an edit changes no group but its own, however it cuts the series', () => {
  const property = fc.property(repeats, histories, steps, (repeat, history, step) => {
    const parts = seriesAfter(repeat, history)
    const changed = changedGroups(version(parts, 'Ann', 1), version(after(parts, step), 'Ann', 2))
    expect(changed.filter((key) => key !== GROUP_OF[step.what])).toEqual([])
  })
  fc.assert(property, SEEDED)
})

it('two people’s changes to different things both stand, whichever is newer', () => {
  const property = fc.property(repeats, histories, steps, steps, (repeat, history, hers, his) => {
    fc.pre(GROUP_OF[hers.what] !== GROUP_OF[his.what])
    const parts = seriesAfter(repeat, history)
    const sides = [hers, his].map((step) => ({ ...step, parts: after(parts, step) }))
    const [merged, swapped] = [sides, sides.toReversed()].map(([ours, theirs]) =>
      merge('appointment', version(parts, 'Cy', 1), version(ours!.parts, 'Ann', 3), version(theirs!.parts, 'Ben', 2))
    )
    const visits = visitsOf(merged!.version.data.parts)
    expect(merged!.lost).toEqual([])
    expect(visitsOf(swapped!.version.data.parts)).toEqual(visits)

    const dated = sides.find(({ what }) => GROUP_OF[what] === 'repeat')?.parts ?? parts
    expect(visits.map(({ day }) => day)).toEqual(visitsOf(dated).map(({ day }) => day))
    for (const { what, parts: own } of sides.filter((side) => side.parts !== dated)) {
      const wanted = visitsOf(own)
      for (const visit of visits) {
        // A visit on a new day stands in for the one before it or the one after.
        const nearby = [wanted.findLast(({ day }) => day <= visit.day), wanted.find(({ day }) => day >= visit.day)]
        expect(nearby.map((each) => each?.[what])).toContain(visit[what])
      }
    }
  })
  fc.assert(property, SEEDED)
})
