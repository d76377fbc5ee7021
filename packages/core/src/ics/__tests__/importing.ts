import {
  draftOf,
  findOccurrence,
  isGoingAhead,
  moveStart,
  planRevision,
  type EditScope,
  type Part,
} from '@tendfold/core/calendar'
import { previewImport, saveImport } from '@tendfold/core/ics'
import { itemsOfType } from '@tendfold/core/items'
import { change, type Edit } from '@tendfold/core/vault'
import { expect } from 'vitest'
import { NEW_YORK } from '../../calendar/__tests__/content'
import { openDevice, type Device } from '../../../../../test/support/device'
import { bytesOf, calendar, event, local } from './files'
import { in2027, options, startOf } from './reading'

export const START = local('DTSTART', '20270301T0900')
export const LATER = local('DTSTART', '20270304T1100')
export const weekly = (count: number) => `RRULE:FREQ=WEEKLY;COUNT=${count}`
export const moved = (from: string, to: string, ...lines: string[]) =>
  event(local('RECURRENCE-ID', from), local('DTSTART', to), ...lines)

export function calendarOn({ vault }: Device) {
  const sectionId = vault.store.getState().relatives[0]!.sections.calendar!.id
  const content = () => vault.store.getState().contents[sectionId]!
  const all = () => itemsOfType(content(), 'appointment')
  const save = (...edits: Edit[]) => vault.save(sectionId, edits)
  const on = (day: string) => findOccurrence(content(), all()[0]!.id, `2027-${day}`)!
  const clock = { now: options.now, timeZone: options.timeZone }
  const preview = async (...lines: string[]) =>
    (await previewImport(bytesOf(calendar(...lines)), content(), { ...options, ...clock })).candidates
  return {
    vault,
    sectionId,
    content,
    all,
    save,
    preview,
    clock,
    starts: () => in2027(content()).filter(isGoingAhead).map(startOf),
    on,
    edit: (revise: (part: Part) => [Part, ...Part[]]) =>
      save(change(all()[0]!, { parts: revise(all()[0]!.data.parts[0]) })),
    /** As the appointment form would. */
    revise(date: string, scope: EditScope, { day, time }: { day?: string; time?: string }) {
      const draft = moveStart(draftOf(on(date)), { day: day && `2027-${day}`, time })
      return save(...planRevision(draft, on(date), scope, content(), clock.now).edits)
    },
    /** Imports a file, and checks that importing it once more writes nothing. */
    async take(...lines: string[]) {
      const candidates = await preview(...lines)
      await saveImport(vault, sectionId, candidates)
      const saved = content()
      const again = await preview(...lines)
      await saveImport(vault, sectionId, again)
      expect(again.map(({ state }) => state)).toEqual(candidates.map(() => 'same'))
      expect(content()).toBe(saved)
      return candidates[0]!
    },
  }
}

export async function openCalendar() {
  const device = await openDevice()
  await device.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  return calendarOn(device)
}
