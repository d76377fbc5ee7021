import { z } from 'zod'
import type { Clock, Notifier } from '../device'
import { recordNewsIn, type ImportNews, type RecordNews } from '../history'
import { findKindItem, recognize } from '../items'
import { newsRulesOf } from '../items/newsRules'
import { doubleDosesIn, type DoubleDose } from '../pillBox'
import { DAY_MS } from '../time'
import type { Vault } from '../vault'
import { upsetsVisitBetween } from './visitChanges'

/** There is only ever one such notification: a later one takes its place. */
export const CHANGE_ALERT_ID = 'what-changed'

const VISITS_AHEAD_MS = 7 * DAY_MS
const MEMORY = 'changeAlert'

/** The last notification: the journal entries and records of giving that it told of, and whether it named anyone. */
const shownSchema = z
  .object({ entryIds: z.array(z.union([z.number(), z.string()])), named: z.boolean() })
  .catch({ entryIds: [], named: false })

/** One thing that the notification tells of. */
interface Matter {
  entryIds: (number | string)[]
  profileId: string
  by: { name: string }
}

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
async function urgentNews({ vault, clock }: AlertServices): Promise<(RecordNews | ImportNews)[]> {
  await vault.history.refresh()
  const { unseen } = vault.history.store.getState()
  const news = recordNewsIn(unseen)
  const imports = unseen.filter((line) => line.type === 'import')
  const { sections, settings } = vault.store.getState()
  const calendarIds = new Set(
    news.flatMap(({ sectionId }) => (sections[sectionId]?.kind === 'calendar' ? sectionId : []))
  )
  const neededIds = [...calendarIds, ...imports.map(({ sectionId }) => sectionId)]
  await Promise.allSettled(neededIds.map((sectionId) => vault.load(sectionId, 'last')))

  const isMe = recognize({ accountId: vault.accountId, name: settings.ownName })
  const now = clock.now()
  const urgentImports = imports.filter(({ sectionId, itemIds }) => {
    const content = vault.store.getState().contents[sectionId]
    const items = itemIds.flatMap((id) => (content && findKindItem(content, id)) ?? [])
    return items.some(({ type, data }) => newsRulesOf(type).isUrgent?.(undefined, data, isMe))
  })
  const urgentChanges = news.filter((line) => {
    const { type } = line.after ?? line.before
    if (newsRulesOf(type).isUrgent?.(line.before?.data, line.after?.data, isMe)) return true
    const content = vault.store.getState().contents[line.sectionId]
    return content !== undefined && upsetsVisitBetween(content, line, now, now + VISITS_AHEAD_MS)
  })
  return [...urgentChanges, ...urgentImports]
}

async function doubleDoses({ vault, clock }: AlertServices): Promise<DoubleDose[]> {
  const logs = vault.store.getState().relatives.flatMap(({ sections }) => sections.medical ?? [])
  await Promise.allSettled(logs.map(({ id }) => vault.load(id, 'firstPart')))
  return doubleDosesIn(vault.store.getState(), vault.accountId, clock.now())
}

function matterOf({ relative, compartment, own }: DoubleDose): Matter {
  const other = compartment.doubles.find((record) => !own.includes(record))
  return { entryIds: own.map(({ id }) => id), profileId: relative.id, by: other?.data.givenBy ?? { name: '' } }
}

async function urgentMatters(services: AlertServices): Promise<Matter[]> {
  const [news, doubles] = await Promise.all([urgentNews(services), doubleDoses(services)])
  // When the other person's record is marked as recorded twice, that is the same double dose, so it counts only once.
  const doubled = new Set(doubles.flatMap(({ compartment }) => compartment.doubles.map(({ id }) => id)))
  return [...news.filter((line) => line.type === 'import' || !doubled.has(line.item.id)), ...doubles.map(matterOf)]
}

/** For after a background sync. Shows one notification for all urgent changes, unless it has told of each before. */
export async function showChangeAlert(services: AlertServices, words: AlertWords): Promise<void> {
  const { vault, notifier, clock } = services
  if (!vault.store.getState().settings.changeAlerts) return
  const urgent = await urgentMatters(services)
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
export async function withdrawChangeAlert(services: AlertServices): Promise<void> {
  const { vault, notifier } = services
  if (!(await notifier.delivered()).includes(CHANGE_ALERT_ID)) return
  if (vault.store.getState().closed) return notifier.dismiss(CHANGE_ALERT_ID)
  await vault.history.refresh()
  const { entryIds, named } = shownSchema.parse(await vault.readLocal(MEMORY))
  const { changeAlerts, namesInReminders } = vault.store.getState().settings
  const untold = (await doubleDoses(services)).flatMap((double) => matterOf(double).entryIds)
  const unseen = new Set([...untold, ...vault.history.store.getState().unseen.flatMap((line) => line.entryIds)])
  const isUnseen = (id: number | string): boolean => unseen.has(id)
  const stillHolds = named ? namesInReminders && entryIds.every(isUnseen) : entryIds.some(isUnseen)
  if (!changeAlerts || !stillHolds) await notifier.dismiss(CHANGE_ALERT_ID)
}
