import { findOccurrence, type Occurrence } from '@tendfold/core/calendar'
import type { News } from '@tendfold/core/history'
import type { Item, SectionKind } from '@tendfold/core/items'
import { change, type Edit, type Put } from '@tendfold/core/vault'
import { instant, openPhone } from '../../packages/core/src/watch/__tests__/phone'
import { createFakeRoutes } from '../fakes/routes'
import { shareSection } from '../sharing/share'

/** A medication's only period, and so also the change that corrects it. */
export const dosed = (dose: string) => ({ periods: { first: { dose } } })
export const FUROSEMIDE = { name: 'Furosemide', ...dosed('40 mg') }

/** "Maria changed dose", "Sam left". */
export function brief(line: News) {
  if ('name' in line) return `${line.name} ${line.type}`
  if (line.type === 'import') return `${line.by.name} imported ${line.itemIds.length}`
  return `${line.by.name} ${line.type} ${'groups' in line ? String(line.groups).replace('periods/first', 'dose') : (line.after ?? line.before).type}`
}

/** Ann shares one of Ruth's sections with two editors, on Monday 2027-03-01. Each save comes a second after the last. */
export async function family(kind: SectionKind) {
  const time = { now: instant('2027-03-01 08:00') }
  const connect = createFakeRoutes(() => time.now)

  async function person(ownName: string, options = {}) {
    const phone = await openPhone({ connect, ...options })
    const { device } = phone
    Object.defineProperty(device, 'now', { get: () => time.now })
    await phone.set({ ownName })
    const content = () => device.vault.store.getState().contents[sectionId]!
    const item = (id: string) => content().entries.get(id) as Item
    const visit = (id: string, day?: string) => findOccurrence(content(), id, day)!

    async function save(...edits: Edit[]) {
      time.now += 1000
      const saved = await device.vault.save(sectionId, edits)
      await phone.watch.reconcile()
      return saved
    }

    async function unseen() {
      await phone.sync()
      await device.vault.history.refresh()
      return device.vault.history.store.getState().unseen
    }

    const send = (...edits: Edit[]) => save(...edits).then(phone.sync)
    return {
      phone,
      device,
      item,
      visit,
      save,
      send,
      unseen,
      told: async () => (await unseen()).map(brief),
      look: async () => device.vault.history.markSeen(await unseen()),
      edit: (id: string, patch: object) => phone.sync().then(() => send(change(item(id), patch))),
      editVisit: (id: string, day: string, editOf: (occurrence: Occurrence) => Edit) =>
        phone.sync().then(() => send(editOf(visit(id, day)))),
      journal: () => device.services.database.query<object>('SELECT * FROM journal'),
      sql: (sql: string) => device.services.database.transact([{ sql, rows: [[]] }]),
    }
  }

  const [ann, maria, sam] = [await person('Ann'), await person('Maria'), await person('Sam')]
  await ann.device.vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const sectionId: string = ann.phone.relative().sections[kind]!.id
  await shareSection(ann.device, maria.device, sectionId, 'editor', 'Maria')
  const samsShare = await shareSection(ann.device, sam.device, sectionId, 'editor', 'Sam')
  const put = (type: string, data: object) => ({ op: 'put', id: ann.device.vault.newId(), type, data }) as Put

  /** Adds an item that everyone has seen. */
  async function known(type: string, data: object) {
    const edit = put(type, data)
    await ann.send(edit)
    for (const each of [ann, maria, sam]) await each.look()
    return edit.id
  }

  return { ann, maria, sam, samsShare, sectionId, time, person, put, known }
}
