import {
  clockTimesOf,
  compartmentsOn,
  givingEdit,
  medicineOf,
  plannedOn,
  type Giving,
  type Planned,
} from '@tendfold/core/pillBox'
import { instantOf, MINUTE_MS, type Day, type Time } from '@tendfold/core/time'
import type { Edit } from '@tendfold/core/vault'
import type { Household } from './household'

/** Records the doses of the two days before today, and leaves today's to be ticked. It needs the medications first. */
export async function fillGiving(home: Household): Promise<void> {
  const { vault } = home
  const sectionId = home.sectionId('medical')
  const content = vault.store.getState().contents[sectionId]
  if (!content) return

  function given(day: Day, time: Giving['data']['time'], clockTime: Time, planned: Planned[]): Edit {
    const givenAt = instantOf(day, clockTime, home.timeZone) + 5 * MINUTE_MS
    return givingEdit(vault.newId(), {
      day,
      time,
      givenAt,
      givenBy: { name: 'Maria' },
      medicines: planned.map(medicineOf),
    })
  }

  const yesterday = home.day(-1)
  await vault.save(sectionId, [
    ...[home.day(-2), yesterday]
      .flatMap((day) => compartmentsOn(content, day))
      .map(({ day, time, unrecorded }) => given(day, time, clockTimesOf(content)[time], unrecorded)),
    ...plannedOn(content, yesterday).asNeeded.map((planned) => given(yesterday, 'asNeeded', '21:35', [planned])),
  ])
}
