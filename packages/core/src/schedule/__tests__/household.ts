import { findKindItem, itemDraftOf, revisedData, KINDS, change } from '@tendfold/core/items'
import type { KindName } from '@tendfold/core/items'
import { repeatDraftOf } from '@tendfold/core/repeats'
import * as schedule from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import type { Phone } from '../../watch/__tests__/phone'

/** The form's value for "2027-03-01 09:00", or for a day alone. */
export function dueDraft(start: string, rule?: string) {
  const [day = '', time = ''] = start.split(' ')
  return { day, time, repeat: repeatDraftOf(rule ? { rule } : undefined, day) }
}

/** One dated item on one phone, used through the calls that its screens make. */
export function itemOn(phone: Phone, kind: KindName, id: string, relativeName = 'Ruth', name = 'Ann') {
  const { device } = phone
  const held = () =>
    schedule
      .datedSections(device.vault.store.getState())
      .find(({ relative, section }) => relative.displayName === relativeName && section.kind === KINDS[kind].section)!
  const item = () => findKindItem(held().content, id)!
  const entry = (day?: string) =>
    (day ? schedule.entryOn(held(), item(), day, device.now) : schedule.currentEntry(held(), item(), device.now))!
  const save = (...edits) => device.vault.save(held().section.id, edits)
  const lines = (entries: schedule.ItemEntry[]) => entries.map(({ day, state }) => `${day.slice(5)} ${state}`)
  return {
    held,
    item,
    entry,
    save,
    saveForm(values: object) {
      const today = wallClockAt(device.now, held().relative.timeZone).day
      const data = revisedData(kind, item()?.data, { ...itemDraftOf(kind, item()?.data), ...values }, today)
      return save(item() ? change(item(), data) : { op: 'put', id, type: kind, data })
    },
    mark: (status: 'done' | 'skipped' | 'open', day?: string) =>
      save(schedule.progressEdit(entry(day), status, device.now, { name })),
    take: (day: string, taker?: string) => save(schedule.takeEdit(entry(day), taker ? { name: taker } : undefined)),
    next: (count: number) => lines(schedule.outstandingEntries(held(), item(), device.now, count)),
    history: () => lines(schedule.settledEntries(held(), item(), device.now)),
  }
}
