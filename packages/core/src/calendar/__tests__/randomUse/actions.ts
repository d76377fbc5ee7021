// Each action is done twice: in the app, through the calls that its screens make, and in the model.
import { deriveId } from '@tendfold/api'
import { draftOf, findOccurrence, moveStart, scopesFor, planRevision } from '@tendfold/core/calendar'
import { part } from '../content'
import type { Phone } from '../../../watch/__tests__/phone'
import { MINUTE, dayAfter, utcDay } from './clocks'
import { pass, revise, type Data, type PhoneModel, type Visit } from './model'

export interface Side {
  phone: Phone
  model: PhoneModel
}

export const ZONES = { Ruth: 'America/New_York', Walter: 'Pacific/Auckland' }
/** More weeks of an endless series than a story can come near. */
const MODELLED_WEEKS = 110

export async function syncSide({ phone, model }: Side, server: Data) {
  await phone.sync()
  pass(model.data, server)
  pass(server, model.data)
  model.catchUp()
}

export function actionsOn({ phone, model }: Side, other: Side, server: Data, stepNumber: number) {
  const pick = (which: number, among = model.live()) => among[which % among.length]?.[0]

  const sync = (side: Side = { phone, model }) => syncSide(side, server)

  /** Syncs first only if the other device has changed this very appointment: conflicts have tests of their own. */
  async function open(id: string | undefined, near = 0) {
    if (!id) return undefined
    const versionOn = (each: PhoneModel) => each.data.appointments.get(id)?.version ?? -1
    if (versionOn(other.model) > versionOn(model)) await sync(other).then(() => sync())
    const appointment = new Map(model.live()).get(id)
    if (!appointment) return undefined
    const dates = Object.keys(appointment.visits).sort()
    const date = dates.filter((day) => day >= dayAfter(utcDay(model.now), -1))[near] ?? dates.at(-1)!
    return { id, appointment, date, isUntouched: appointment.version++ === 0 }
  }

  /** Gives the scope that was taken, since the form offers only those that make sense. */
  async function saveForm(id: string, date: string, { day, time, title, offsets }: Partial<Visit>, wish: string) {
    const { sectionId } = phone.appointment(id)
    const content = phone.device.vault.store.getState().contents[sectionId]!
    const seen = findOccurrence(content, id, date)!
    const draft = {
      ...moveStart(draftOf(seen), { day, time: time ?? undefined }),
      ...(time !== undefined && { allDay: time === null }),
      ...(title && { title }),
      ...(offsets && { reminderMinutes: offsets }),
    }
    const scopes = scopesFor(draft, seen, content)
    const scope = scopes.find((each) => each === wish) ?? scopes.at(-1)!
    await phone.save(sectionId, planRevision(draft, seen, scope, content, phone.device.now).edits)
    return scope
  }

  const choose = (name: string, id: string, value: unknown) =>
    phone.set({ [name]: { ...phone.device.vault.store.getState().settings[name], [id]: value } })

  return {
    sync: () => sync(),
    relaunch: () => phone.relaunch(),
    renumber: () => phone.calendar.renumber(),
    travel: ({ zone }) => (phone.device.timeZone = model.zone = zone),
    clock({ minutes }) {
      model.setClock((phone.device.now += minutes * MINUTE))
      phone.notifier.fireDue()
    },

    async add({ relative, time, title, offsets, inDays, everyDays, count }) {
      if (model.data.deletedRelatives.has(relative)) return
      const [id, zone] = [deriveId('story', String(stepNumber)), ZONES[relative]]
      const gap = count === Infinity ? 7 : everyDays
      const days = Array.from({ length: Math.min(count, MODELLED_WEEKS) }, (_, index) =>
        dayAfter(utcDay(model.now), inDays + index * gap)
      )
      const visits = days.map((day) => [day, { usual: { day, time, title, offsets }, own: {}, off: false }])
      model.data.appointments.set(id, { relative, zone, visits: Object.fromEntries(visits), version: 0 })
      const repeat = count > 1 && {
        rule: gap === 7 ? 'FREQ=WEEKLY' : `FREQ=DAILY;INTERVAL=${gap}`,
        ending: count < Infinity ? { type: 'count', count } : undefined,
      }
      const first = part(time ? `${days[0]} ${time}` : days[0]!, {
        title,
        reminderMinutes: offsets,
        timeZone: zone,
        ...repeat,
      })
      const sectionId = phone.relative(relative).sections.calendar!.id
      await phone.save(sectionId, [{ op: 'put', id, type: 'appointment', data: { salt: id, parts: [first] } }])
    },
    async edit({ which, near, scope, patch }) {
      const at = await open(pick(which), near)
      if (at) revise(at.appointment, at.date, patch, await saveForm(at.id, at.date, patch, scope))
    },
    async move({ which, near, days }) {
      const at = await open(pick(which), near)
      if (!at) return
      const { usual, own } = at.appointment.visits[at.date]!
      const patch = { day: dayAfter(own.day ?? usual.day, days) }
      // A visit that was called off is booked again by a new date.
      if (days !== 0) at.appointment.visits[at.date]!.off = false
      revise(at.appointment, at.date, patch, await saveForm(at.id, at.date, patch, 'one'))
    },
    async changeWeekday({ which, near, days }) {
      const isWeekly = ([first, second]: string[]) => dayAfter(first!, 7) === second
      const weekly = model.live().filter(([, { visits, version }]) => version === 0 && isWeekly(Object.keys(visits)))
      const at = await open(pick(which, weekly), near)
      if (!at?.isUntouched) return
      const patch = { day: dayAfter(at.date, days) }
      const scope = await saveForm(at.id, at.date, patch, 'following')
      if (scope === 'one') return revise(at.appointment, at.date, patch, scope)
      const { visits } = at.appointment
      for (const [date, visit] of Object.entries(visits).filter(([date]) => date >= at.date)) {
        delete visits[date]
        visits[(visit.usual.day = dayAfter(date, days))] = visit
      }
    },
    async callOff({ which, near, status }) {
      const at = await open(pick(which), near)
      if (!at) return
      at.appointment.visits[at.date]!.off = true
      await phone.changeOne(at.id, at.date, { status })
    },
    async undo({ which }) {
      const offDate = ({ visits }) => Object.keys(visits).find((date) => visits[date].off)
      const at = await open(
        pick(
          which,
          model.live().filter(([, appointment]) => offDate(appointment))
        )
      )
      const date = at && offDate(at.appointment)
      if (!date) return
      at.appointment.visits[date]!.off = false
      await phone.changeOne(at.id, date, { status: 'scheduled' })
    },
    async remove({ which }) {
      const id = pick(which)
      if (!id) return
      model.data.appointments.get(id)!.version = Infinity
      await phone.remove(id)
    },
    async removeRelative({ relative }) {
      if (model.data.deletedRelatives.size > 0) return
      model.data.deletedRelatives.add(relative)
      await phone.device.vault.deleteProfile(phone.relative(relative).id)
    },

    names: ({ value }) => phone.set({ namesInReminders: (model.names = value) }),
    chooseCalendar({ calendarId }) {
      if (calendarId !== model.calendarId) model.events.clear()
      return phone.set({ calendarId: (model.calendarId = calendarId) })
    },
    async ownOffsets({ which, offsets }) {
      const id = pick(which)
      if (id) await choose('ownReminders', id, (model.ownOffsets[id] = offsets))
    },
    async copyOne({ which, value }) {
      const id = pick(which)
      if (id) await choose('copyAppointments', id, (model.copied[id] = value))
    },
    async copyRelative({ relative, value }) {
      const id = phone.relative(relative)?.id
      if (id) await choose('copyRelatives', id, (model.copied[relative] = value))
    },
  }
}
