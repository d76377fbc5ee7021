// What the formats that 0.2.0 added mean. Its sample was made on Wednesday, June 10, 2026, in New York.
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { MAX_RECORD_BYTES } from '@tendfold/api'
import { CHANGE_ALERT_ID, withdrawChangeAlert } from '@tendfold/core/alerts'
import { findOccurrence } from '@tendfold/core/calendar'
import {
  attachmentsOf,
  conflictCopiesOf,
  followId,
  isReady,
  itemsOfType,
  logEntriesOf,
  readingTables,
  readNumbers,
  stampOf,
  takenOn,
} from '@tendfold/core/items'
import { pagesOfScan } from '@tendfold/core/pdf'
import { clockTimesOf, compartmentsOn } from '@tendfold/core/pillBox'
import { createReminders, hasDoseReminders } from '@tendfold/core/reminders'
import { entriesIn } from '@tendfold/core/schedule'
import { describe, expect, it } from 'vitest'
import { FakeNotifier } from '../fakes/notifier'
import { runSql } from '../support/database'
import { openDevice } from '../support/device'
import { syncFully } from '../sync/household'
import { REMINDER_WORDS, sectionOn } from './sample'
import { frozenSample } from './thaw'

const { paths, facts, now, thawPhone, thawServer } = frozenSample('0.2.0')
const thawSection = async (kind) => sectionOn(await thawPhone(), kind)
const todayAt = (time: string) => Date.parse(`2026-06-10T${time}-04:00`)
const nameOf = ({ data }) => data.name ?? data.title ?? data.payee ?? data.parts[0].details.title

async function datesOf(kind, title: string, firstDay: string, lastDay: string) {
  const entries = entriesIn((await thawSection(kind)).dated(), { firstDay, lastDay }, now)
  return entries.filter((entry) => entry.title === title)
}

describe('merging', () => {
  it('knows who changed each field, and when', async () => {
    const helen = (await thawSection('directory')).item('Helen Brandt')
    expect(['name', 'phone', 'address'].map((field) => stampOf(helen, field))).toMatchObject([
      { by: { name: 'Anna' }, at: todayAt('10:00') },
      { by: { name: 'Sam' }, at: todayAt('10:05'), replaced: [{ at: todayAt('10:00') }] },
      { by: { name: 'Anna' }, at: todayAt('10:10') },
    ])
  })

  it('reads a conflict copy of one field', async () => {
    const { content, item } = await thawSection('directory')
    expect(conflictCopiesOf(content(), item('Dr. Priya Mehta'))).toMatchObject([
      {
        disputed: ['notes'],
        editedBy: { name: 'Sam' },
        data: { name: 'Dr. Priya Mehta', phone: '(555) 010-0177', notes: 'Park behind the clinic.' },
      },
    ])
  })

  it('merges a queued edit from the version that it was made from', async () => {
    const { connect } = await thawServer()
    const phone = await thawPhone(connect)
    const tablet = await openDevice({ now: now + 60_000, connect, sameAccountAs: phone })
    await syncFully(tablet)
    const { content, item, save } = await sectionOn(tablet, 'directory')
    await save({ op: 'change', seen: item('Dr. Priya Mehta'), patch: { notes: 'Suite 5 now.', address: undefined } })
    await syncFully(tablet, phone, tablet)

    const merged = item('Dr. Priya Mehta')
    expect([merged.data.notes, merged.data.address]).toEqual(['Suite 5 now.', undefined])
    expect(
      conflictCopiesOf(content(), merged)
        .map(({ data }) => data.notes)
        .sort()
    ).toEqual(['Park behind the clinic.', 'Written with no signal: Zoë’s café, 9 o’clock.'])
  })
})

describe('history', () => {
  const told = (news) =>
    news
      .map((line) =>
        `${line.by?.name ?? line.name} ${line.type} ${line.item ? nameOf(line.item) : (line.itemIds?.length ?? '')}`.trim()
      )
      .sort()

  it('tells the news that was seen from the news that was not', async () => {
    const { history } = (await thawPhone()).vault
    await history.refresh()
    expect(told(history.store.getState().unseen)).toEqual([
      'Maria added Amoxicillin',
      'Sam dispute Dr. Priya Mehta',
      'Sam import 2',
    ])
    expect(told((await history.seenBefore()).news)).toEqual([
      'Lee joined',
      'Maria joined',
      'Sam changed Helen Brandt',
      'Sam joined',
    ])
  })

  it('has an item’s earlier versions', async () => {
    const phone = await thawPhone()
    const furosemide = (await sectionOn(phone, 'medical')).item('Furosemide')
    expect(await phone.vault.history.earlierVersions(furosemide)).toMatchObject([{ data: { runsOutOn: '2026-06-14' } }])
  })

  it('knows which news its notification told of', async () => {
    const {
      vault,
      services: { clock },
    } = await thawPhone()
    const notifier = Object.assign(new FakeNotifier(clock), { showing: [{ id: CHANGE_ALERT_ID }] })
    await vault.updateSettings({ changeAlerts: true })
    await withdrawChangeAlert({ vault, notifier, clock })
    expect(await notifier.delivered()).toEqual([CHANGE_ALERT_ID])
    await vault.history.markSeen(vault.history.store.getState().unseen.filter(({ type }) => type === 'added'))
    await withdrawChangeAlert({ vault, notifier, clock })
    expect(await notifier.delivered()).toEqual([])
  })

  it('restores an item with its file from Recently deleted', async () => {
    const phone = await thawPhone()
    const { id, content, item, save } = await sectionOn(phone, 'documents')
    const deleted = await phone.vault.recentlyDeleted.list(id)
    expect(deleted).toMatchObject([
      { item: { data: { title: 'Durable power of attorney' } }, deletedAt: todayAt('10:10') },
    ])
    await save({ op: 'restore', id: deleted[0].item.id })
    const [scan] = attachmentsOf(content(), item('Durable power of attorney').id)
    expect(await pagesOfScan(await phone.vault.readFile(scan, 'file'))).toHaveLength(1)
  })

  it('keeps the last change to a deleted item, and tells if it was someone else’s', async () => {
    const phone = await thawPhone()
    const deleted = await phone.vault.recentlyDeleted.list((await sectionOn(phone, 'directory')).id)
    expect(deleted.map(({ item }) => `${item.data.name}: ${item.data.notes}`).sort()).toEqual([
      'Marisol Reyes: Has moved away.',
      'Martin Cho: He retires in July.',
    ])
    expect(phone.vault.store.getState().notices).toMatchObject([
      {
        type: 'refused',
        reason: 'deletedHere',
        item: { editedBy: { name: 'Sam' }, data: { notes: 'He retires in July.' } },
      },
    ])
  })

  it('finds a restored item by its first id', async () => {
    const { content, item } = await thawSection('documents')
    const policy = item('Long-term care policy')
    expect(content().entries.has(policy.data.firstId)).toBe(false)
    expect(followId(content(), policy.data.firstId)).toBe(policy)
  })
})

describe('the schedule', () => {
  it('has a chore’s ticks, also those from before its days changed', async () => {
    expect(await datesOf('tasks', 'Fill the pill box', '2026-05-01', '2026-06-20')).toMatchObject([
      { day: '2026-05-27', state: 'done', doneBy: { name: 'Sam' } },
      { day: '2026-06-03', state: 'done', doneBy: { name: 'Anna' } },
      { day: '2026-06-12', state: 'open', responsible: { name: 'Anna' } },
      { day: '2026-06-19', state: 'open', responsible: { name: 'Sam' } },
    ])
  })

  it('has bills that are paid, skipped and on autopay', async () => {
    expect(await datesOf('financial', 'Electricity', '2026-05-01', '2026-08-31')).toMatchObject([
      { day: '2026-06-10', state: 'done', doneBy: { name: 'Anna' }, doneAt: todayAt('10:10') },
      { day: '2026-07-10', state: 'skipped' },
      { day: '2026-08-10', state: 'open', responsible: { name: 'Sam' }, item: { data: { amount: '$140' } } },
    ])
    expect(await datesOf('financial', 'Supplement plan', '2026-06-01', '2026-06-30')).toMatchObject([
      { day: '2026-06-30', dates: { settles: 'automatically' } },
    ])
  })

  it('has an expiry and a refill', async () => {
    expect(await datesOf('documents', 'Parking permit', '2026-01-01', '2026-12-31')).toMatchObject([
      { sort: 'expiry', day: '2026-07-05' },
    ])
    expect(await datesOf('medical', 'Furosemide', '2026-06-01', '2026-06-30')).toMatchObject([
      {
        sort: 'refill',
        day: '2026-06-19',
        item: { data: { refilledOn: '2026-06-10', pharmacy: 'Corner Drug', prescriptionNumber: '0061234' } },
      },
    ])
  })

  it('keeps a visit’s own place and time after its series took new days', async () => {
    const { content, item } = await thawSection('calendar')
    expect(item('Physical therapy').data.parts.at(-1).replaces).toMatchObject({
      from: '2026-06-22',
      to: '2026-06-23',
      earlier: [{ from: '2026-06-21', to: '2026-06-22' }],
    })
    expect(itemsOfType(content(), 'scheduleChange').map(({ data }) => data.timedFor)).toContain('2026-07-07')
    expect(findOccurrence(content(), item('Physical therapy').id, '2026-07-07')).toMatchObject({
      timing: { day: '2026-07-07', time: '15:00' },
      details: { location: 'The pool' },
    })
  })

  it('spells out the notes that the parts of a series share', async () => {
    const notes = 'Bring her walker and the blue folder. '.repeat(600)
    const { parts } = (await thawSection('calendar')).item('Day program').data
    expect(parts.map(({ details }) => details.notes)).toEqual([notes, notes, notes])
    expect(3 * notes.length).toBeGreaterThan(MAX_RECORD_BYTES)
  })
})

describe('the Medical Log', () => {
  it.each([
    ['Lisinopril', '2026-04-25', ['morning 5 mg 1 tablet']],
    ['Lisinopril', '2026-04-26', ['morning 10 mg 1 tablet']],
    ['Furosemide', '2026-06-10', ['morning 40 mg']],
    ['Furosemide', '2026-06-11', ['morning 60 mg']],
    ['Apixaban', '2026-05-30', ['morning 2.5 mg 1 tablet', 'evening 2.5 mg 1 tablet']],
    ['Apixaban', '2026-05-31', []],
    ['Apixaban', '2026-06-03', ['evening 2.5 mg 1 tablet']],
    ['Warfarin', '2025-10-10', ['evening 2 mg 1 tablet']],
    ['Warfarin', '2025-10-11', []],
    ['Levothyroxine', '2026-06-10', ['morning 25 mcg 2 tablets']],
    ['Levothyroxine', '2026-06-14', []],
    ['Alendronate', '2026-06-19', []],
    ['Alendronate', '2026-06-20', ['morning 70 mg']],
  ])('has the doses of %s on %s', async (name, day, expected) => {
    const { doses } = takenOn((await thawSection('medical')).item(name).data, day)
    expect(doses.map(({ time, dose, amount = '' }) => `${time} ${dose} ${amount}`.trim())).toEqual(expected)
  })

  it('has the reason for a stop, and a medicine that is taken as needed', async () => {
    const { item } = await thawSection('medical')
    expect(takenOn(item('Apixaban').data, '2026-06-01').stop).toMatchObject({ reason: 'A tooth is coming out' })
    expect(takenOn(item('Acetaminophen').data, '2026-06-10')).toMatchObject({ state: 'taken', timing: 'asNeeded' })
  })

  it('has the records of giving with their marks, and the clock times', async () => {
    const { content, item } = await thawSection('medical')
    const [morning, evening] = compartmentsOn(content(), '2026-06-09')
    expect(morning.records).toMatchObject([
      {
        data: {
          givenBy: { name: 'Maria' },
          givenAt: Date.parse('2026-06-09T08:05-04:00'),
          notTaken: [item('Furosemide').id],
        },
      },
    ])
    expect(morning.records[0].data.medicines.map(({ name, dose }) => `${name} ${dose}`)).toEqual([
      'Apixaban 2.5 mg',
      'Furosemide 40 mg',
      'Lisinopril 10 mg',
    ])
    expect(evening.doubles.map(({ data }) => [data.givenBy.name, data.recordedTwice]).sort()).toEqual([
      ['Maria', undefined],
      ['Sam', true],
    ])
    const [, undoneEvening] = compartmentsOn(content(), '2026-06-08')
    expect(undoneEvening).toMatchObject({ records: [], unrecorded: [{ dose: '2.5 mg' }] })
    expect(clockTimesOf(content())).toEqual({ morning: '08:00', noon: '12:00', evening: '17:30', bedtime: '21:00' })
  })

  it('has notes and readings', async () => {
    const content = (await thawSection('medical')).content()
    expect(logEntriesOf(content)[0].data).toEqual({
      text: 'Unsteady after her bath. Ate well.',
      at: { day: '2026-06-09', time: '10:40' },
      authorName: 'Maria',
    })
    expect(
      readingTables(content).map(({ name, unit, readings }) => [name, unit, ...readings.map(({ data }) => data.value)])
    ).toEqual([
      ['Blood pressure', 'mmHg', '128/78', '134/82', '126/76', '138/84'],
      ['Weight', 'lb', '141.5', '142', '140.5'],
    ])
  })

  it('decrypts the present first, with what arrived after the index was written', async () => {
    const { vault } = await thawPhone()
    const { id } = vault.store.getState().relatives[0].sections.medical
    await vault.load(id, 'firstPart')
    const content = vault.store.getState().contents[id]
    expect([content.loaded, isReady(content, '2026-06-02')]).toEqual([false, true])
    expect(
      itemsOfType(content, 'note')
        .map(({ data }) => data.at.day)
        .sort()
    ).toEqual(['2026-06-07', '2026-06-09'])
    expect(itemsOfType(content, 'medication').map(nameOf)).toEqual(expect.arrayContaining(['Apixaban', 'Amoxicillin']))
  })
})

describe('the phone', () => {
  it('has a contact’s labelled numbers', async () => {
    expect(readNumbers((await thawSection('directory')).item('Helen Brandt').data.phone)).toEqual([
      { label: 'Home', number: '(555) 010-0198' },
      { label: 'Mobile', number: '(555) 010-0199' },
    ])
  })

  it('has its settings, and a spare copy of them', async () => {
    const phone = await thawPhone()
    phone.sqlite.run("UPDATE boxes SET sealed = 'damaged' WHERE name = 'settings'")
    const { settings, relatives } = (await phone.relaunch()).store.getState()
    expect(settings).toMatchObject({
      ownName: 'Anna',
      changeAlerts: false,
      onlyMyVisits: true,
      offersReplacement: true,
    })
    expect(Object.values(settings.inviterNames)).toEqual(['Sam'])
    expect(hasDoseReminders(settings, relatives[0].sections.medical.id)).toBe(true)
  })

  it('knows that its recovery code is being replaced, even if both copies of the settings are lost', async () => {
    const phone = await thawPhone()
    phone.sqlite.run("UPDATE boxes SET sealed = 'damaged' WHERE name = 'settings'")
    phone.sqlite.run("UPDATE spares SET copy = 'damaged' WHERE key = 'settings'")
    const { formerLoginToken } = facts.settings.replacement
    const { settings } = (await phone.relaunch()).store.getState()
    expect(settings.replacement).toEqual({ step: 'sending', toInvite: [], formerLoginToken })
  })

  it.each([
    ['Cardiology follow-up', 'calendar', '2026-06-11'],
    ['task: Fill the pill box', 'tasks', '2026-06-12'],
    ['bill: Plumber', 'financial', '2026-06-15'],
    ['refill: Furosemide', 'medical', '2026-06-19'],
    ['expiry: Long-term care policy', 'documents', '2026-06-18'],
    ['dose: evening', 'medical', '2026-06-10'],
  ])('knows where the reminder “%s” leads', async (title, kind, originalDate) => {
    const phone = await thawPhone()
    const {
      vault,
      services: { clock },
    } = phone
    const reminders = createReminders({ vault, clock, notifier: new FakeNotifier(clock), words: REMINDER_WORDS })
    const target = await reminders.targetOf(facts.reminders.find((each) => each.title === `${title} – Ruth`).id)
    const { id, item } = await sectionOn(phone, kind)
    expect(target).toMatchObject({ sectionId: id, originalDate })
    expect(target.appointmentId ?? target.itemId ?? target.dosesAt).toBe(
      item(title.split(': ').at(-1))?.id ?? todayAt('17:30')
    )
  })
})

describe('with the server', () => {
  it('finishes replacing the recovery code', async () => {
    const { connect } = await thawServer()
    const phone = await thawPhone(connect)
    const replacement = () => phone.vault.store.getState().settings.replacement
    expect(replacement()).toMatchObject({
      step: 'sending',
      toInvite: [{ name: 'Lee', offers: [{ kind: 'calendar', role: 'viewer' }] }],
    })
    await phone.vault.updateSettings({ recoveryCodeSaved: true })
    await syncFully(phone)
    expect(replacement().step).toBe('done')
    const { account } = (await openDevice({ now, connect })).vault
    await expect(account.restore(facts.formerRecoveryCode)).rejects.toMatchObject({ code: 'erasedCode' })
  })

  it('lets the open invitation to several sections be accepted', async () => {
    const { connect } = await thawServer()
    const guest = await openDevice({ now, connect })
    await guest.vault.sharing.accept(facts.invitationToSeveral)
    await syncFully(guest)
    const held = Object.values(guest.vault.store.getState().sections)
    expect(held.map(({ kind, role }) => `${kind} ${role}`).sort()).toEqual(['calendar viewer', 'tasks editor'])
    expect((await sectionOn(guest, 'tasks')).item('Pay the property tax').data.notes).toBe(
      'The bill is on the hall desk.'
    )
  })

  it('has each file’s checksum, and the size of each section’s history', async () => {
    const { databaseUrl } = await thawServer()
    const blobs = await runSql(databaseUrl, 'SELECT section_id, file_id, checksum, damaged, checked_at FROM blobs')
    expect(blobs).toHaveLength(14)
    for (const { section_id, file_id, checksum, damaged, checked_at } of blobs) {
      const file = readFileSync(join(paths.serverBlobs, section_id, file_id))
      expect([checksum, damaged]).toEqual([createHash('sha256').update(file).digest('hex'), false])
      expect(checked_at.getTime()).toBeGreaterThan(now)
    }
    const sizes = await runSql(databaseUrl, 'SELECT id, history_bytes::int AS bytes FROM sections ORDER BY id')
    expect(sizes).toEqual(facts.historyBytes)
    expect(sizes.filter(({ bytes }) => bytes === 0)).toEqual([])
  })
})
