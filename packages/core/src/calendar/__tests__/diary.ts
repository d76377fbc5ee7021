import {
  draftOf,
  findOccurrence,
  moveStart,
  occurrencesIn,
  planRevision,
  scopesFor,
  type AppointmentDraft,
  type EditScope,
  type Part,
} from '@tendfold/core/calendar'
import { merge, type Item } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import { NEW_YORK, appointment, contentOf, item } from './content'

/** One appointment in memory, edited as the form edits it. Days are "MM-DD" in 2027. */
export function diaryOf(first: Part, ...rest: Part[]) {
  const series = appointment(first, ...rest)
  let saves = 0
  const diary = {
    content: contentOf(series),
    now: Date.parse('2027-01-01'),
    on: (day: string) => findOccurrence(diary.content, series.id, `2027-${day}`)!,
    all: () => occurrencesIn(diary.content, { firstDay: '2027-01-01', lastDay: '2027-12-31', timeZone: NEW_YORK }),
    lines: () =>
      diary
        .all()
        .map(({ timing, status }) => `${timing.day.slice(5)} ${status === 'scheduled' ? timing.time : status}`),
    days: () =>
      diary
        .all()
        .map(({ timing }) => timing.day.slice(5))
        .join(' '),
    apply(...edits: Edit[]) {
      const entries = new Map(diary.content.entries)
      for (const edit of edits) {
        if (edit.op !== 'put' && edit.op !== 'change') continue
        const seen = edit.op === 'change' ? edit.seen : undefined
        const { id, type, data } =
          edit.op === 'put' ? edit : { ...edit.seen, data: { ...edit.seen.data, ...edit.patch } }
        const written = { ...item(type, data, series), id, editedAt: ++saves }
        const current = entries.get(id) as Item | undefined
        const merged = current ? item(type, merge(type, seen, written, current).version.data) : written
        entries.set(id, { ...(current ?? written), data: merged.data } as Item)
      }
      diary.content = { loaded: true, entries }
    },
    draft(date: string, { day, time, ...fields }: Partial<AppointmentDraft>) {
      return { ...moveStart(draftOf(diary.on(date)), { day: day && `2027-${day}`, time }), ...fields }
    },
    scopes: (date: string, fields: Partial<AppointmentDraft>) =>
      scopesFor(diary.draft(date, fields), diary.on(date), diary.content),
    /** Gives the occurrence on which the app would land. */
    edit(date: string, scope: EditScope, fields: Partial<AppointmentDraft>) {
      const { edits, originalDate } = planRevision(
        diary.draft(date, fields),
        diary.on(date),
        scope,
        diary.content,
        diary.now
      )
      diary.apply(...edits)
      return diary.on(originalDate.slice(5))
    },
  }
  return diary
}
