import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  checkItem,
  differingFields,
  fieldsOf,
  formFieldsOf,
  itemDataOf,
  itemDraftOf,
  KIND_NAMES,
  KINDS,
  patchFromCopy,
} from '..'
import { itemFrom } from './samples'

describe('validation', () => {
  it.each([
    ['contact', ['name']],
    ['medication', ['name', 'dose']],
    ['emergencyFact', ['label', 'value']],
    ['account', ['institution', 'accountNumber']],
    ['bill', ['payee']],
    ['task', ['title']],
    ['document', ['title']],
  ] as const)('a %s needs %j, and spaces do not count', (kind, names) => {
    const each = (value: string) => Object.fromEntries(names.map((name) => [name, value]))
    expect(checkItem(kind, itemDraftOf(kind))).toEqual(each('missing'))
    expect(checkItem(kind, each(' \n'))).toEqual(each('missing'))
    expect(checkItem(kind, each('x'))).toEqual({})
  })

  describe.each([
    {
      kind: 'contact',
      name: 'phone',
      problem: 'badPhone',
      good: [
        '(555) 010-0142 ext. 3',
        '+44 (0)20 7946 0958',
        '911',
        '1-800-MEDICARE',
        '\u202a555.010.0142\u202c',
        '٠٥٥٥١٢٣',
      ],
      bad: ['ask Anna', '5', 'dana555@clinic.example'],
    },
    {
      kind: 'contact',
      name: 'email',
      problem: 'badEmail',
      good: [' Dana@Clinic.Example ', 'o’neil+mum@mail.co.uk', 'josé@clínica.example', 'Dana <dana@clinic.example>'],
      bad: ['dana', 'dana@', 'dana@clinic', 'dana@clinic,example', 'a@b.example, c@d.example', 'da na@clinic.example'],
    },
    {
      kind: 'account',
      name: 'websiteUrl',
      problem: 'badWebsite',
      good: ['bank.example', 'HTTPS://www.bank.example/in?a=1#b', 'bank.example:8443/in', 'bänk.example '],
      bad: ['bank', 'my bank.example', 'bank..example', 'ftp://bank.example', 'ruth@bank.example', 'https://'],
    },
  ] as const)('$name', ({ kind, name, problem, good, bad }) => {
    it.each<string>(good)('accepts %s', (text) => expect(checkItem(kind, { [name]: text })[name]).toBeUndefined())
    it.each<string>(bad)('refuses %s', (text) => expect(checkItem(kind, { [name]: text })[name]).toBe(problem))
  })

  it('refuses a stop before the start, and a day that does not exist', () => {
    const pill = { name: 'Apixaban', dose: '5 mg', startDate: '2026-03-02' }
    expect(checkItem('medication', { ...pill, stopDate: '2026-03-01' })).toEqual({ stopDate: 'stopBeforeStart' })
    expect(checkItem('medication', { ...pill, stopDate: '2026-03-02' })).toEqual({})
    expect(checkItem('medication', { ...pill, stopDate: '2027-02-29' })).toEqual({ stopDate: 'badDate' })
    expect(checkItem('task', { title: 'Call', dueAt: { day: '2027-02-29', time: '' } })).toEqual({ dueAt: 'badDate' })
  })
})

describe('storing a draft', () => {
  it('trims text, leaves out what is empty, and keeps secrets exactly', () => {
    const { data } = itemFrom('account', { institution: ' Bank ', accountNumber: ' 0012 ', password: ' ', notes: ' ' })
    expect(data).toStrictEqual({ institution: 'Bank', accountNumber: ' 0012 ', password: ' ' })
  })

  it('names an emptied field, so that a change clears it', () => {
    expect(itemDataOf('contact', { name: 'Dana', phone: '' })).toHaveProperty('phone', undefined)
  })

  it('drops a due time along with its day', () => {
    const dueOf = (day: string, time: string) => itemFrom('task', { title: 'Call', dueAt: { day, time } }).data.dueAt
    expect(dueOf('2027-01-08', '')).toStrictEqual({ day: '2027-01-08' })
    expect(dueOf('2027-01-08', '09:30')).toStrictEqual({ day: '2027-01-08', time: '09:30' })
    expect(dueOf('', '09:30')).toBeUndefined()
  })

  it('keeps a choice and a field from a newer version through an edit', () => {
    const { data } = itemFrom('contact', { name: 'Dana' }, { category: 'chaplain', pager: '12' })
    const edited = { ...data, ...itemDataOf('contact', { ...itemDraftOf('contact', data), name: 'Dana O.' }) }
    expect(edited).toEqual({ name: 'Dana O.', category: 'chaplain', pager: '12' })
  })

  it('keeps a task done through an edit', () => {
    const { data } = itemFrom('task', { title: 'Call' }, { status: 'done', doneAt: 1_799_000_000_123 })
    expect(itemDataOf('task', itemDraftOf('task', data))).toEqual(data)
  })

  it.each(KIND_NAMES)('a %s that is opened and saved again does not change', (kind) => {
    const free = fieldsOf(kind).filter(({ type }) => ['line', 'name', 'notes', 'address', 'secret'].includes(type))
    const drafts = fc.record(Object.fromEntries(free.map(({ name }) => [name, fc.string({ unit: 'grapheme' })])))
    const at = { day: '2027-01-08', time: '09:30' }
    const formatted = { note: { at }, reading: { at, value: '98.6', pulse: '72' } }[kind]
    const property = fc.property(drafts, (typed) => {
      const draft = { ...typed, ...formatted }
      fc.pre(Object.keys(checkItem(kind, draft)).length === 0)
      const { data } = itemFrom(kind, draft)
      const again = itemDataOf(kind, itemDraftOf(kind, data))
      expect(Object.fromEntries(formFieldsOf(kind, false).map(({ name }) => [name, again[name]]))).toEqual(data)
    })
    fc.assert(property, { seed: 7 })
  })
})

it.each(KIND_NAMES)('a %s is titled by required fields, and no list shows its secrets', (kind) => {
  const { title, summary } = KINDS[kind]
  const named = (names: readonly string[]) => fieldsOf(kind).filter(({ name }) => names.includes(name))
  expect(named(title).map(({ required }) => required)).toEqual(title.map(() => true))
  expect(named([...title, ...summary]).map(({ type }) => type)).not.toContain('secret')
})

it('a conflict copy differs in the fields that it changed, added or emptied', () => {
  const bank = { institution: 'Bank', accountNumber: '1' }
  const item = itemFrom('account', { ...bank, password: 'new', notes: 'Joint' }, { branch: 'Main' })
  const copy = itemFrom('account', { ...bank, password: 'old', username: 'ruth' })
  expect(differingFields(item, copy).map(({ name }) => name)).toEqual(['username', 'password', 'notes'])
  expect(patchFromCopy(item, copy)).toStrictEqual({ username: 'ruth', password: 'old', notes: undefined })
})

it('doses that a merge has stored in another order do not differ', () => {
  const first = { dose: '40 mg' }
  const later = { dose: '60 mg', from: '2027-01-11' }
  const version = (periods) => ({ type: 'medication', data: { name: 'Furosemide', periods } })
  const differing = (periods) => differingFields(version({ first, later }), version(periods)).map(({ name }) => name)
  expect(differing({ later, first })).toEqual([])
  expect(differing({ first })).toEqual(['periods'])
})
