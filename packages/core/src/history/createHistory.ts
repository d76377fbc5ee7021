import { createStore } from 'zustand/vanilla'
import { markRowsSeen, readRowsOfRecords, readSeenRows, readUnseenRows, type JournalRow } from '../cache'
import { formerIdsOf, sameValue, type Item } from '../items'
import { serially } from '../pacing'
import { alter, type Replica } from '../replica'
import { openRows } from './entries'
import type { History, HistoryState, SeenPage } from './history'
import type { News } from './news'
import { newsOf } from './telling'

/** Reading is bounded for someone who never looks. Older rows come up once these have been seen. */
const UNSEEN_ROWS_AT_ONCE = 1000
const SEEN_ROWS_PER_PAGE = 50

function markRows(replica: Replica, ids: number[]): Promise<void> {
  return alter(replica, (changes) => changes.run(markRowsSeen(ids)))
}

async function tellUnseen(replica: Replica, rows: JournalRow[]): Promise<News[]> {
  const news = await newsOf(replica, rows)
  // Rows that came to nothing have no line for the user to see, and would otherwise pile up.
  const told = new Set(news.flatMap(({ entryIds }) => entryIds))
  const silent = rows.flatMap(({ id }) => (told.has(id) ? [] : id))
  if (silent.length > 0) await markRows(replica, silent).catch(() => undefined)
  return news
}

async function readSeen(replica: Replica, from: number): Promise<SeenPage> {
  const rows = await readSeenRows(replica.services.database, from, SEEN_ROWS_PER_PAGE)
  const news = await newsOf(replica, rows)
  const next = rows[SEEN_ROWS_PER_PAGE - 1]?.id
  return news.length === 0 && next !== undefined ? readSeen(replica, next) : { news, next }
}

async function readEarlierVersions<Held extends Item>(replica: Replica, item: Held): Promise<Held[]> {
  const section = replica.sections.get(item.sectionId)
  if (!section) return []
  const rows = await readRowsOfRecords(replica.services.database, section.id, [...formerIdsOf(item), item.id])
  const versions = (await openRows(replica, section, rows)).flatMap((entry) =>
    'before' in entry && entry.before?.type === item.type ? (entry.before as Held) : []
  )
  // A version from before the item was deleted and restored must be put back under the id that it has now.
  const { id, parentId } = item
  return versions
    .map((version) => ({ ...version, id, parentId, data: { ...version.data, firstId: item.data.firstId } }))
    .filter(({ data }, index, all) => !sameValue(data, (all[index - 1] ?? item).data))
}

/** `isOnScreen` is false in the background, where nobody would see the news being kept up to date. */
export function createHistory(replica: Replica, isOnScreen: () => boolean): History {
  const store = createStore<HistoryState>(() => ({ unseen: [] }))
  const hasUnseen = (): boolean => store.getState().unseen.length > 0

  /** Every save refreshes the news, so rows are kept from one time to the next and decrypted only once. */
  let rowsById = new Map<number, JournalRow>()

  async function readUnseen(): Promise<News[]> {
    const isOpen = !replica.store.getState().closed
    const rows = isOpen ? await readUnseenRows(replica.services.database, UNSEEN_ROWS_AT_ONCE) : []
    rowsById = new Map(rows.map((row) => [row.id, rowsById.get(row.id) ?? row]))
    return tellUnseen(replica, [...rowsById.values()])
  }

  const refresh = serially(async () => {
    const unseen = await readUnseen().catch(() => [])
    if (!sameValue(unseen, store.getState().unseen)) store.setState({ unseen })
  })

  replica.store.subscribe((state, previous) => {
    if (state.contents !== previous.contents && (isOnScreen() || hasUnseen())) void refresh.run()
  })

  return {
    store,
    refresh: refresh.run,
    async markSeen(news) {
      if (news.length === 0) return
      await markRows(
        replica,
        news.flatMap(({ entryIds }) => entryIds)
      )
      await refresh.run()
    },
    seenBefore: (from = Number.MAX_SAFE_INTEGER) => readSeen(replica, from).catch(() => ({ news: [] })),
    earlierVersions: (item) => readEarlierVersions(replica, item).catch(() => []),
  }
}
