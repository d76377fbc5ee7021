// What people do with tasks, bills and papers: in the app, and in the model.
import { deriveId } from '@tendfold/api'
import { saveOwnReminders } from '@tendfold/core/reminders'
import { dueDraft, itemOn } from '../../../schedule/__tests__/household'
import { ZONES, syncSide, type Side } from './actions'
import { clockAt, dayAfter, utcDay } from './clocks'
import { isLeft, markOn, settle, statesOf, type DatedItem } from './datedModel'
import type { Data } from './model'

/** More dates than the reminders that wait and the days that a story can last, taken together. */
const MODELLED_DATES = 200

function daysBy(rule: string | undefined, start: string) {
  const [year = 0, month = 0] = start.split('-').map(Number)
  const gap = rule === 'FREQ=WEEKLY' ? 7 : Number(rule?.split('INTERVAL=')[1] ?? 1)
  return Array.from({ length: rule ? MODELLED_DATES : 1 }, (_, index) =>
    rule?.endsWith('BYMONTHDAY=-1') ? utcDay(Date.UTC(year, month + index, 0)) : dayAfter(start, index * gap)
  )
}

function dateFields({ time }: DatedItem, day: string, rule?: string) {
  return { expiryDate: day, dueAt: dueDraft(time ? `${day} ${time}` : day, rule) }
}

export function datedActionsOn(side: Side, other: Side, server: Data, stepNumber: number) {
  const { phone, model } = side
  const pick = (which: number, among = model.liveItems()) => among[which % among.length]?.[0]

  /** Syncs first only if the other device has changed this very item: two people at once have tests of their own. */
  async function open(id: string | undefined) {
    if (!id) return undefined
    const versionOn = ({ model }: Side) => model.data.items.get(id)?.version ?? -1
    if (versionOn(other) > versionOn(side)) for (const each of [other, side]) await syncSide(each, server)
    const item = new Map(model.liveItems()).get(id)
    if (!item) return undefined
    item.version++
    const dates = statesOf(item, model.now)
    return { item, dates, left: dates.filter(isLeft), app: itemOn(phone, item.kind, id, item.relative) }
  }

  const tickable = () => model.liveItems().filter(([, { kind, eras }]) => kind !== 'document' && !eras.at(-1)!.autopay)

  function beginEra({ eras, zone }: DatedItem, changes: object) {
    const ended = eras.at(-1)!
    eras.push({ ...ended, ...changes })
    ended.until = [dayAfter(clockAt(model.now, zone).slice(0, 10), -1), eras.at(-3)?.until ?? ''].sort().pop()
  }

  return {
    async addItem({ kind, relative, time, title, rule: wish, inDays }) {
      if (model.data.deletedRelatives.has(relative)) return
      const [id, day] = [deriveId('story', String(stepNumber)), dayAfter(utcDay(model.now), inDays)]
      const rule = kind === 'document' ? undefined : wish
      const dates = {
        time: kind === 'task' ? time : null,
        repeats: !!rule,
        eras: [{ days: daysBy(rule, day), autopay: false }],
      }
      const item = { kind, relative, zone: ZONES[relative], title, ...dates, marks: {}, version: 0 }
      model.data.items.set(id, item)
      await itemOn(phone, kind, id, relative).saveForm({ title, payee: title, ...dateFields(item, day, rule) })
    },
    async tick({ which, near, status }) {
      const at = await open(pick(which, tickable()))
      const day = at?.left[near]?.day
      if (!day) return
      settle(at.item, day, at.item.repeats ? status : 'done', model.now)
      await at.app.mark(at.item.marks[day]!.status, day)
    },
    async reopen({ which, near }) {
      const at = await open(pick(which, tickable()))
      const day = at?.dates.filter(({ day, state }) => state !== 'open' && at.item.marks[day]?.status === state)[near]
        ?.day
      if (!day) return
      settle(at.item, day, 'open', model.now)
      await at.app.mark('open', day)
    },
    async take({ which, near, taker }) {
      const at = await open(pick(which, tickable()))
      const day = at?.left[near]?.day
      if (day) await at.app.take(day, (markOn(at.item, day).taker = taker))
    },
    async reschedule({ which, inDays }) {
      const at = await open(pick(which))
      if (!at) return
      const { item, app } = at
      // A single date that autopay once saw to stays in the past as it was, which the model does not follow.
      if (!item.repeats && item.eras.some(({ autopay }) => autopay)) return
      const day = dayAfter(utcDay(model.now), inDays)
      // A rule that the item has not had before, so that the form always holds a change.
      const rule = item.repeats ? `FREQ=DAILY;INTERVAL=${item.eras.length + 2}` : undefined
      if (item.kind === 'task' && !item.repeats) item.marks = { [day]: markOn(item, at.dates[0]!.day) }
      beginEra(item, { days: daysBy(rule, day) })
      await app.saveForm(dateFields(item, day, rule))
    },
    async switchAutopay({ which }) {
      const at = await open(
        pick(
          which,
          model.liveItems().filter(([, { kind }]) => kind === 'bill')
        )
      )
      if (!at) return
      const autopay = !at.item.eras.at(-1)!.autopay
      beginEra(at.item, { autopay })
      await at.app.saveForm({ autopay })
    },
    async ownItemOffsets({ which, offsets }) {
      const id = pick(which)
      if (id) await saveOwnReminders(phone.device.vault, id, (model.ownOffsets[id] = offsets))
    },
    async removeItem({ which }) {
      const at = await open(pick(which))
      if (!at) return
      at.item.version = Infinity
      await at.app.save({ op: 'delete', item: at.app.item() })
    },
  }
}
