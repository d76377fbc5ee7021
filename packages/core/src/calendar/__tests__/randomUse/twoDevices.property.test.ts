import { familyEntriesIn } from '@tendfold/core/schedule'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createFakeRoutes } from '../../../../../../test/fakes/routes'
import { itemOn } from '../../../schedule/__tests__/household'
import { openPhone } from '../../../watch/__tests__/phone'
import { actionsOn, type Side, ZONES } from './actions'
import { dayAfter, utcDay } from './clocks'
import { datedActionsOn } from './datedActions'
import { isLeft, statesOf } from './datedModel'
import { PhoneModel, noData } from './model'
import { stories } from './steps'

/** Each is a few days before clocks change in New York or Auckland. */
const beginnings = fc.constantFrom('2027-03-11', '2027-03-31', '2027-09-22', '2027-11-04')

/** The family calendar's tasks, bills and papers around today, and the date that each one's row shows. */
function expectSameDates({ phone, model }: Side, label: string) {
  const [firstDay, lastDay] = [dayAfter(utcDay(model.now), -21), dayAfter(utcDay(model.now), 10)]
  const shown = familyEntriesIn(phone.device.vault.store.getState(), { firstDay, lastDay }, model.now)
  const items = model.liveItems().map(([id, item]) => ({ ...item, id, dates: statesOf(item, model.now) }))
  const found = {
    dates: shown
      .flatMap(({ sort, key, state, responsible }) => (sort === 'visit' ? [] : `${key} ${state} ${responsible?.name}`))
      .sort(),
    rows: items.map(({ id, kind, relative }) => itemOn(phone, kind, id, relative).entry()?.day),
  }
  const expected = items.flatMap(({ id, dates }) =>
    dates.flatMap(({ day, state, taker }) =>
      day >= firstDay && day <= lastDay ? `${id}/${day} ${state} ${taker}` : []
    )
  )
  expect(found, label).toEqual({ dates: expected.sort(), rows: items.map(({ dates }) => dates.find(isLeft)?.day) })
}

async function expectAgreement({ phone, model }: Side, label: string) {
  await phone.watch.reconcile()
  model.catchUp()
  expectSameDates({ phone, model }, label)
  const lines = (rings: { at: number; title: string }[]) =>
    rings.map(({ at, title }) => `${new Date(at).toISOString()} ${title}`).sort()
  const targets = await Promise.all(phone.notifier.waiting.map(({ id }) => phone.watch.targetOf(id)))
  const eventsIn = (calendarId: string) =>
    phone.calendar
      .eventsIn(calendarId)
      .map(({ span, title }) => `${span.allDay ? [span.firstDay, span.lastDay] : [span.startAt, span.endAt]} ${title}`)
      .sort()
  const found = {
    waiting: lines(phone.notifier.waiting),
    targets: targets
      .map((target) => (target ? `${target.appointmentId ?? target.itemId}/${target.originalDate}` : ''))
      .sort(),
    rung: lines(phone.notifier.rung),
    events: { home: eventsIn('home'), family: eventsIn('family') },
    status: phone.status(),
  }
  expect(found, label).toEqual({
    waiting: lines(model.waiting),
    targets: model.waiting.map(({ key }) => key).sort(),
    rung: lines(model.rung),
    events: { home: [], family: [], [model.calendarId]: [...model.events.values()].sort() },
    status: { reminders: 'fine', copy: 'fine' },
  })
}

test('after each random edit, sync, clock change or setting, two devices hold just what the model says', async () => {
  const property = fc.asyncProperty(beginnings, stories, async (day, story) => {
    const now = Date.parse(`${day}T13:00Z`)
    const connect = createFakeRoutes(() => now)
    const first = await openPhone({ now, connect })
    const second = await openPhone({ now, connect, sameAccountAs: first.device })
    for (const [displayName, timeZone] of Object.entries(ZONES))
      await first.device.vault.createProfile({ displayName, timeZone })
    const sides = [first, second].map((phone) => ({ phone, model: new PhoneModel(now) }))
    const server = noData()
    try {
      for (const { phone, model } of sides) {
        await phone.sync()
        await phone.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: (model.copied.Ruth = true) } })
      }
      for (const [index, step] of story.entries()) {
        const scene = [sides[step.on]!, sides[1 - step.on]!, server, index] as const
        await { ...actionsOn(...scene), ...datedActionsOn(...scene) }[step.type](step)
        for (const side of sides) await expectAgreement(side, `After step ${index}, ${step.type}`)
      }
    } finally {
      for (const { phone } of sides) await phone.watch.stop()
    }
  })
  await fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 15) })
}, 600_000)
