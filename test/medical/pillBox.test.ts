import { changeDose, countItems, doseDayOf, firstCourse, ownWordsIn, stopCourse } from '@tendfold/core/items'
import * as box from '@tendfold/core/pillBox'
import { saveDoseReminders } from '@tendfold/core/reminders'
import { comingUp, familyUpcoming } from '@tendfold/core/schedule'
import { describe, expect, it } from 'vitest'
import { clockText, instant } from '../../packages/core/src/watch/__tests__/phone'
import { family } from '../journal/family'

const MONDAY = '2027-03-01'
const NEW_YORK = 'America/New_York'
const EVENING = { at: { evening: { amount: '1 tablet' } } }

async function log() {
  const home = await family('medical')
  const { sectionId, time } = home
  const carer = (person: typeof home.ann) => {
    const { vault } = person.device
    const content = () => vault.store.getState().contents[sectionId]!
    const at = (name, day = MONDAY) => box.compartmentOf(content(), day, name)
    return {
      ...person,
      content,
      at,
      async give(name, day = MONDAY) {
        const planned = name === 'asNeeded' ? box.plannedOn(content(), day).asNeeded : at(name, day).unrecorded
        const givenBy = { accountId: vault.accountId, name: vault.store.getState().settings.ownName }
        const data = { day, time: name, givenAt: time.now, givenBy, medicines: planned.map(box.medicineOf) }
        const edit = box.givingEdit(vault.newId(), data)
        await person.save(edit)
        return person.item(edit.id) as box.Giving
      },
      setClock: async (times) =>
        person.save(await box.clockEdit(vault, sectionId, content(), { ...box.clockTimesOf(content()), ...times })),
      remind: (isOn = true) => saveDoseReminders(vault, sectionId, isOn).then(person.phone.watch.reconcile),
      rings: () => person.phone.notifier.waiting.map(({ at }) => clockText(at).slice(5)),
      untold: () => box.untoldDoubles(content(), vault.accountId, MONDAY).flatMap(({ own }) => own),
    }
  }
  const add = (name: string, times?: object, more = {}) =>
    home.known('medication', { name, ...firstCourse({ dose: '5 mg', times, ...more }) })
  return { time, add, ann: carer(home.ann), maria: carer(home.maria), sam: carer(home.sam) }
}

const names = (planned: box.Planned[]) => planned.map(({ medication }) => medication.data.name)

describe('a record of giving', () => {
  it('starts from each time’s medicines, those as needed and those with no time', async () => {
    const { ann, add } = await log()
    await add('Metformin', EVENING)
    await add('Apixaban', { at: { morning: {}, evening: {} } })
    await add('Acetaminophen', { asNeeded: {} })
    await add('Vitamin D3', undefined, { schedule: 'Every morning' })
    await add('Warfarin', EVENING, { active: false })
    await add('Prednisone', undefined, { startDate: '2027-03-02' })
    expect(Object.values(box.plannedOn(ann.content(), MONDAY)).map(names)).toEqual([
      ['Apixaban'],
      [],
      ['Apixaban', 'Metformin'],
      [],
      ['Acetaminophen'],
      ['Vitamin D3'],
    ])
  })

  it('keeps what was given when the dose changes, and does not cover a medicine added afterwards', async () => {
    const { ann, add } = await log()
    const id = await add('Apixaban', EVENING)
    await ann.give('evening')
    await ann.edit(id, changeDose(ann.item(id).data, { from: '2027-02-20', dose: '10 mg', times: EVENING }))
    await add('Metformin', EVENING)
    const { records, unrecorded } = ann.at('evening')
    expect(records[0]!.data.medicines).toMatchObject([{ name: 'Apixaban', dose: '5 mg', amount: '1 tablet' }])
    expect(names(unrecorded)).toEqual(['Metformin'])
    await ann.give('evening')
    expect(ann.at('evening')).toMatchObject({ records: [{}, {}], unrecorded: [], doubles: [] })
    expect(countItems(ann.content())).toBe(2)
  })

  it('is news only when a medicine was not taken or the record is undone', async () => {
    const { ann, maria, add } = await log()
    await add('Apixaban', EVENING)
    const record = await maria.give('evening')
    await maria.phone.sync()
    expect([await ann.told(), ann.at('evening').unrecorded]).toEqual([[], []])
    await maria.send(box.takenEdit(record, record.data.medicines[0]!, false))
    expect(await ann.told()).toEqual(['Maria changed notTaken'])
    await ann.look()
    await maria.send(box.undoGivingEdit(record))
    expect([await ann.told(), names(ann.at('evening').unrecorded)]).toEqual([['Maria changed undone'], ['Apixaban']])
  })

  it('shows twice, and is found by both, when two people record one time offline', async () => {
    const { ann, maria, sam, add } = await log()
    await add('Apixaban', EVENING)
    const [hers, his] = [await maria.give('evening'), await sam.give('evening')]
    for (const { phone } of [maria, sam, maria, ann]) await phone.sync()
    expect(ann.at('evening').doubles.map(({ data }) => data.givenBy.name)).toEqual(['Maria', 'Sam'])
    expect([maria, sam, ann].map(({ untold }) => untold().map(({ id }) => id))).toEqual([[hers.id], [his.id], []])

    await sam.edit(his.id, { recordedTwice: true })
    expect([sam.untold(), await ann.told()]).toEqual([[], ['Sam changed recordedTwice']])
    await sam.save(box.undoGivingEdit(his))
    expect(sam.at('evening')).toMatchObject({ records: [{ id: hers.id }], doubles: [] })
  })

  it('keeps both marks when two people each mark another medicine as not taken', async () => {
    const { ann, maria, add } = await log()
    for (const name of ['A', 'B', 'C']) await add(name, EVENING)
    const record = await ann.give('evening')
    for (const { phone } of [ann, maria]) await phone.sync()
    await ann.save(box.takenEdit(record, record.data.medicines[0]!, false))
    await maria.save(box.takenEdit(record, record.data.medicines[1]!, false))
    for (const { phone } of [ann, maria, ann]) await phone.sync()
    expect(box.takenIn(ann.at('evening').records[0]!)).toMatchObject([{ name: 'C' }])
  })

  it('leaves no list of medicines with someone who loses the log before it is sent', async () => {
    const { maria, add } = await log()
    await add('Donepezil', EVENING)
    const kept = ownWordsIn(await maria.give('evening'))
    expect(kept).toMatchObject({ day: MONDAY, time: 'evening' })
    expect(JSON.stringify(kept)).not.toMatch(/Donepezil|5 mg/)
  })

  it('counts 12:30 AM with the evening before', async () => {
    const { ann, add, time } = await log()
    await add('Melatonin', { at: { bedtime: {} } })
    time.now = instant('2027-03-02 00:30')
    const record = await ann.give('bedtime', doseDayOf({ day: '2027-03-02', time: '00:30' }))
    await ann.save(box.givenAtEdit(record, box.momentIn(MONDAY, '00:10'), NEW_YORK))
    expect(ann.at('bedtime').records.map(({ data }) => clockText(data.givenAt))).toEqual(['2027-03-02 00:10'])
    expect(names(ann.at('bedtime', '2027-03-02').unrecorded)).toEqual(['Melatonin'])
  })

  it('says when the last dose as needed was, after a correction and an undo too', async () => {
    const { ann, add, time } = await log()
    const id = await add('Acetaminophen', { asNeeded: {} })
    const last = () => box.lastGiven(ann.content(), ann.item(id))?.id
    const first = await ann.give('asNeeded')
    time.now = instant('2027-03-01 15:00')
    const second = await ann.give('asNeeded')
    expect(last()).toBe(second.id)
    await ann.save(box.givenAtEdit(second, { day: '2027-02-28', time: '21:40' }, NEW_YORK))
    expect([last(), box.givenAsNeededOn(ann.content(), '2027-02-28')]).toMatchObject([first.id, [{ id: second.id }]])
    await ann.save(box.undoGivingEdit(first))
    expect(last()).toBe(second.id)
  })
})

describe('clock times', () => {
  it('merge time by time, also when neither phone had set any', async () => {
    const { ann, maria } = await log()
    await ann.setClock({ morning: '07:00' })
    await maria.setClock({ bedtime: '22:30' })
    for (const { phone } of [ann, maria, ann]) await phone.sync()
    expect(Object.values(box.clockTimesOf(ann.content()))).toEqual(['07:00', '12:00', '18:00', '22:30'])
  })

  it.each([
    [{ bedtime: '00:30' }, undefined],
    [{ evening: '06:00' }, 'evening'],
    [{ noon: '08:00' }, 'noon'],
  ])('must be in the order of the day: %o', (times, wrong) => {
    expect(box.firstOutOfOrder({ ...box.timesOn(undefined), ...times })).toBe(wrong)
  })
})

describe('dose reminders', () => {
  it('ring once for a time of day, only for whoever turns them on, and are in no list', async () => {
    const { ann, maria, add, time } = await log()
    for (const name of ['Apixaban', 'Metformin']) await add(name, EVENING)
    await maria.remind()
    expect([ann.rings(), maria.rings().slice(0, 2)]).toEqual([[], ['03-01 18:00', '03-02 18:00']])
    expect(maria.phone.notifier.waiting[0]!.title).toBe('Something is due')
    const state = maria.device.vault.store.getState()
    expect([...Object.values(comingUp(state, time.now)).flat(), ...familyUpcoming(state, time.now, 9)]).toEqual([])
    await maria.remind(false)
    expect(maria.rings()).toEqual([])
  })

  it('do not ring once this phone knows that it was given, and do again if that is undone', async () => {
    const { ann, maria, add } = await log()
    await add('Apixaban', EVENING)
    await ann.remind()
    const record = await maria.give('evening')
    for (const { phone } of [maria, ann]) await phone.sync()
    expect(ann.rings()[0]).toBe('03-02 18:00')
    await ann.save(box.undoGivingEdit(record))
    expect(ann.rings()[0]).toBe('03-01 18:00')
  })

  it('stay on the screen until the dose is recorded', async () => {
    const { ann, add, time } = await log()
    const { notifier, watch } = ann.phone
    await add('Apixaban', EVENING)
    await ann.remind()
    time.now = instant('2027-03-01 18:20')
    notifier.fireDue()
    await watch.reconcile()
    expect(await notifier.delivered()).toHaveLength(1)
    await ann.give('evening')
    expect(await notifier.delivered()).toEqual([])
  })

  it('follow the repeat, the end of a course and a stop', async () => {
    const { ann, add } = await log()
    const repeat = { from: MONDAY, rule: 'FREQ=WEEKLY', ending: { type: 'count', count: 2 } }
    await add('Alendronate', { at: { noon: {} }, repeat })
    const id = await add('Amoxicillin', EVENING, { stopDate: '2027-03-02' })
    await ann.remind()
    expect(ann.rings()).toEqual(['03-01 12:00', '03-01 18:00', '03-02 18:00', '03-08 12:00'])
    await ann.edit(id, stopCourse(ann.item(id).data, 'rash', { day: MONDAY, applies: 'atOnce' }))
    expect(ann.rings()).toEqual(['03-01 12:00', '03-08 12:00'])
  })

  it('ring on the next date for a bedtime after midnight', async () => {
    const { ann, add } = await log()
    await add('Melatonin', { at: { bedtime: {} } }, { startDate: MONDAY, stopDate: '2027-03-02' })
    await ann.setClock({ bedtime: '00:30' })
    await ann.remind()
    expect(ann.rings()).toEqual(['03-02 00:30', '03-03 00:30'])
    await ann.give('bedtime')
    expect(ann.rings()).toEqual(['03-03 00:30'])
  })
})
