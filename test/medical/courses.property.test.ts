import { summarizeMedications } from '@tendfold/core/emergency'
import * as items from '@tendfold/core/items'
import { plannedOn } from '@tendfold/core/pillBox'
import { addDays, instantOf } from '@tendfold/core/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { wordTitle } from '../../mobile/src/components/items/describe'
import { medicationsBlock } from '../../mobile/src/components/sheets/medicationSheet'
import { jan, saved, type Pill } from '../../packages/core/src/items/__tests__/pills'
import { contentOf } from '../../packages/core/src/items/__tests__/samples'
import { added, edited, merged } from '../../packages/core/src/items/__tests__/versions'

const ZONE = 'America/New_York'
const DAYS = Array.from({ length: 12 }, (_, index) => jan(index + 1))

const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 2 })
const anyDay = fc.constantFrom(...DAYS.slice(1, -2))
const anyStep = fc.record({
  who: fc.constantFrom('Ann', 'Ben'),
  action: fc.constantFrom(
    'change',
    'change',
    'stop',
    'resume',
    'resume',
    'correct',
    'remove',
    'unstop',
    'times',
    'sync'
  ),
  from: anyDay,
  fromTime: maybe(fc.constantFrom(...items.TIMES_OF_DAY)),
  at: fc.subarray([...items.TIMES_OF_DAY]),
  choice: fc.boolean(),
  pick: fc.nat(9),
})
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never

/** A dose and its amounts carry one number, so a mixture of two people's entries would show. */
function dosingOf({ at, choice }: Step, number: number) {
  const amount = `${number} drops`
  const timed = { at: Object.fromEntries(at.map((time) => [time, { amount }])) }
  return { dose: `${number} mg`, times: at.length > 0 ? timed : choice ? { asNeeded: { amount } } : undefined }
}

function patchOf(pill: Pill, step: Step, number: number) {
  const { action, from, fromTime, choice, pick } = step
  const start = { from, fromTime }
  const dosing = dosingOf(step, number)
  const oneOf = (all: { id: string }[]) => all[pick % all.length]?.id ?? ''
  const presentNumber = parseInt(items.takenOn(pill, from).period.dose)
  return {
    change: () => items.changeDose(pill, { ...start, ...dosing }, { keepsLater: choice }),
    stop: () => items.stopCourse(pill, `stop-${number}`, { day: from, applies: choice ? 'atOnce' : 'afterDay' }),
    resume: () => items.resumeCourse(pill, start, choice ? dosing : undefined),
    correct: () => items.correctPeriod(pill, oneOf(items.periodsOf(pill)), { ...start, ...dosing }),
    remove: () => items.removePeriod(pill, oneOf(items.periodsOf(pill))),
    unstop: () => items.removeStop(pill, oneOf(items.stopsOf(pill))),
    times: () => items.setTimes(pill, dosingOf(step, presentNumber).times, start),
  }[action]()
}

function expectOrderlySpans(pill: Pill) {
  const spans = items.spansOf(pill).filter((span) => span.type === 'break' || !span.isOverridden)
  const dates = spans.flatMap(({ from = '', until = 'open' }) => [from, until])
  expect(dates).toEqual([...dates].sort())
  for (const day of DAYS) {
    const { state, period } = items.takenOn(pill, day)
    const span = spans.filter(({ from = '' }) => from <= day).at(-1)
    expect(span?.type === 'dose' && span.period.id).toBe(state === 'taken' && period.id)
  }
}

function expectViewsToAgree(version: items.Version, day: string, time: string) {
  const item = { ...version, type: 'medication', id: 'pill', parentId: null } as items.Item<'medication'>
  const medical = contentOf([item])
  const clock = { day: time < '04:00' ? addDays(day, 1) : day, time }
  const now = instantOf(clock.day, clock.time, ZONE)
  const { state, period } = items.takenOn(item.data, day)
  const titles = state === 'stopped' ? [] : [`Warfarin ${period.dose}`]

  expect(items.passesFilter(item, 'active', clock) ? [wordTitle(item, items.doseDayOf(clock))] : []).toEqual(titles)

  const { lines } = summarizeMedications(medical, now, ZONE)
  expect(lines.map((line) => wordTitle(line.item, line.day))).toEqual(titles)
  expect(lines[0]?.state === 'taken').toBe(state === 'taken')

  const { rows } = medicationsBlock({ relative: { timeZone: ZONE }, medical, now }, { withPrescribers: false })
  expect(rows.map(([{ text }]) => text.replace(/\s/g, ' '))).toEqual(titles)
  if (lines[0]) expect(rows[0].some(({ warning }) => warning)).toBe(state === 'later' || lines[0].isDisputed)

  const plan = plannedOn(medical, day)
  const inBox = Object.values(plan).flat()
  for (const { dose, amount = dose } of inBox) expect(parseInt(amount)).toBe(parseInt(dose))
  const starts = [...items.periodsOf(item.data), ...Object.values(item.data.resumes ?? {})]
  const turnsMidDay = starts.some(({ from, fromTime }) => from === day && fromTime)
  const doses = new Set((turnsMidDay ? plan.bedtime : inBox).map(({ dose }) => dose))
  if (!turnsMidDay || doses.size > 0) expect([...doses]).toEqual(state === 'taken' ? [period.dose] : [])
}

/** Only someone who has seen a stop can end it. */
function expectUnseenStopsToHold(base: Pill, side: Pill, result: Pill) {
  for (const { id, day, resumed } of items.stopsOf(side)) {
    if (base.stops?.[id] || resumed) continue
    for (const later of DAYS.filter((each) => each > day!))
      expect(items.takenOn(result, later)).toMatchObject({ state: 'stopped', doses: [] })
  }
}

test('whatever two people do to a medication, its periods stay in order and every view agrees', () => {
  const anyStory = fc.array(anyStep, { maxLength: 16, size: 'max' })
  const property = fc.property(maybe(anyDay), anyStory, fc.constantFrom('09:00', '00:30'), (startDate, steps, time) => {
    let base = added(saved({ name: 'Warfarin' }, items.firstCourse({ dose: '1 mg', startDate })))
    let phones = { Ann: base, Ben: base }
    function sync() {
      const { version, lost } = merged('medication', base, phones.Ann, phones.Ben)
      expect(lost.filter(({ disputed }) => !disputed)).toEqual([])
      for (const { data } of Object.values(phones)) expectUnseenStopsToHold(base.data, data, version.data)
      expectOrderlySpans(version.data)
      for (const day of DAYS) expectViewsToAgree(version, day, time)
      base = version
      phones = { Ann: base, Ben: base }
    }

    for (const [index, step] of steps.entries()) {
      const seen = phones[step.who]
      const number = index + 2
      if (step.action === 'sync') sync()
      else phones[step.who] = edited('medication', seen, step.who, number * 100, patchOf(seen.data, step, number))
    }
    sync()
  })
  fc.assert(property, { seed: 13, numRuns: 80 })
})
