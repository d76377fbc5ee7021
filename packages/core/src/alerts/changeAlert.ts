import { z } from 'zod'
import type { Clock, Notifier } from '../device'
import { recordNewsIn, type RecordNews } from '../history'
import { recognize } from '../items'
import { newsRulesOf } from '../items/newsRules'
import { DAY_MS } from '../time'
import type { Vault } from '../vault'
import { upsetsVisitBetween } from './visitChanges'

/** There is only ever one such notification: a later one takes its place. */
export const CHANGE_ALERT_ID = 'what-changed'

const VISITS_AHEAD_MS = 7 * DAY_MS
const MEMORY = 'changeAlert'

/** The last notification: the journal entries that it told of, and whether it named anyone. */
const shownSchema = z
  .object({ entryIds: z.array(z.number()), named: z.boolean() })
  .catch({ entryIds: [], named: false })

export interface AlertWords {
  /** Names nobody and nothing. */
  privateTitle(count: number): string
  /** Used only when names are allowed. Either list has each name once, and an author's may be empty. */
  namedTitle(count: number, authors: string[], relatives: string[]): string
}

interface AlertServices {
  vault: Vault
  notifier: Notifier
  clock: Clock
}

/** The unseen changes that someone would be sorry to learn of late. */
async function urgentNews({ vault, clock }: AlertServices): Promise<RecordNews[]> {
  await vault.history.refresh()
  const news = recordNewsIn(vault.history.store.getState().unseen)
  const { sections, settings } = vault.store.getState()
  const calendarIds = new Set(
    news.flatMap(({ sectionId }) => (sections[sectionId]?.kind === 'calendar' ? sectionId : []))
  )
  await Promise.allSettled([...calendarIds].map((sectionId) => vault.load(sectionId, 'last')))

  const isMe = recognize({ accountId: vault.accountId, name: settings.ownName })
  const now = clock.now()
  return news.filter((line) => {
    const { type } = line.after ?? line.before
    if (newsRulesOf(type).isUrgent?.(line.before?.data, line.after?.data, isMe)) return true
    const content = vault.store.getState().contents[line.sectionId]
    return content !== undefined && upsetsVisitBetween(content, line, now, now + VISITS_AHEAD_MS)
  })
}

/** For after a background sync. Shows one notification for all urgent changes, unless it has told of each before. */
export async function showChangeAlert(services: AlertServices, words: AlertWords): Promise<void> {
  const { vault, notifier, clock } = services
  if (!vault.store.getState().settings.changeAlerts) return
  const urgent = await urgentNews(services)
  const entryIds = urgent.flatMap((line) => line.entryIds)
  const told = new Set(shownSchema.parse(await vault.readLocal(MEMORY)).entryIds)
  if (entryIds.every((id) => told.has(id)) || (await notifier.permission()) !== 'granted') return

  const { relatives, settings } = vault.store.getState()
  const named = settings.namesInReminders
  const authors = [...new Set(urgent.map(({ by }) => by.name))]
  const concerned = relatives.filter(({ id }) => urgent.some(({ profileId }) => profileId === id))
  const title = named
    ? words.namedTitle(
        urgent.length,
        authors,
        concerned.map(({ displayName }) => displayName)
      )
    : words.privateTitle(urgent.length)
  await notifier.schedule(CHANGE_ALERT_ID, clock.now(), title)
  await vault.writeLocal(MEMORY, { entryIds, named })
}

/**
 * Takes the notification off the screen once it is no longer allowed, or nothing that it told of is left to see. One
 * with names goes as soon as any of that has gone, since a name may have come from a section that is no longer shared.
 */
export async function withdrawChangeAlert({ vault, notifier }: AlertServices): Promise<void> {
  if (!(await notifier.delivered()).includes(CHANGE_ALERT_ID)) return
  if (vault.store.getState().closed) return notifier.dismiss(CHANGE_ALERT_ID)
  await vault.history.refresh()
  const { entryIds, named } = shownSchema.parse(await vault.readLocal(MEMORY))
  const { changeAlerts, namesInReminders } = vault.store.getState().settings
  const unseen = new Set(vault.history.store.getState().unseen.flatMap((line) => line.entryIds))
  const isUnseen = (id: number): boolean => unseen.has(id)
  const stillHolds = named ? namesInReminders && entryIds.every(isUnseen) : entryIds.some(isUnseen)
  if (!changeAlerts || !stillHolds) await notifier.dismiss(CHANGE_ALERT_ID)
}
