import { describe, expect, it } from 'vitest'
import { createItemSearch, filtersIn, passesFilter, sortedItems, statusOf, taskProgress, titleOf } from '..'
import { wallClockAt } from '../../time'
import { contentOf, itemFrom } from './samples'

const NOW = { day: '2027-01-08', time: '09:00' }
const task = (title: string, day = '', time = '', stored = {}) =>
  itemFrom('task', { title, dueAt: { day, time } }, stored)

describe('search', () => {
  const searchFor = createItemSearch((_field, value) => (value === 'doctor' ? 'Physician' : ''))
  const contact = itemFrom('contact', {
    name: 'José O’Neil',
    category: 'doctor',
    address: 'Große Straße, Łódź',
    notes: '心臓',
  })

  it.each(['', 'JOSE', 'jose\u0301', "o'neil", 'oneil jos', 'grosse', 'lodz', 'physic', '心'])('finds by %j', (query) =>
    expect(searchFor(query)(contact)).toBe(true)
  )

  it.each(['jose smith', '.*', 'doctor'])('finds nothing by %j', (query) =>
    expect(searchFor(query)(contact)).toBe(false)
  )

  it('never matches a secret or an id', () => {
    const account = itemFrom('account', {
      institution: 'Bank',
      accountNumber: '4471',
      username: 'ruth',
      password: 'tulip',
    })
    const pill = itemFrom('medication', { name: 'Apixaban', dose: '5 mg', prescriberContactId: 'c0ffee' })
    const queries = ['bank', '4471', 'ruth', 'tulip', 'c0ffee', 'apix']
    expect(queries.filter((query) => [account, pill].some(searchFor(query)))).toEqual(['bank', 'apix'])
  })
})

describe('order', () => {
  it('is by title, whatever its case and accents', () => {
    const content = contentOf(['Zoe', 'émile', 'Fay', 'anna'].map((name) => itemFrom('contact', { name })))
    expect(sortedItems(content, 'contact').map(titleOf)).toEqual(['anna', 'émile', 'Fay', 'Zoe'])
  })

  it('puts the soonest open task first, and the latest finished', () => {
    const content = contentOf([
      task('Any time'),
      task('Done first', '', '', taskProgress(true, 900)),
      task('Friday', '2027-01-08'),
      task('Done last', '2027-03-01', '', taskProgress(true, 1000)),
      task('Friday at nine', '2027-01-08', '09:00'),
      task('Thursday', '2027-01-07'),
    ])
    const under = (filter: 'open' | 'done') =>
      sortedItems(content, 'task')
        .filter((item) => passesFilter(item, filter, NOW))
        .map(titleOf)
    expect(under('open')).toEqual(['Thursday', 'Friday at nine', 'Friday', 'Any time'])
    expect(under('done')).toEqual(['Done last', 'Done first'])
  })
})

describe('filters', () => {
  it('are offered by section', () => {
    expect(filtersIn('medical')).toEqual(['active', 'stopped'])
    expect(filtersIn('tasks')).toEqual(['open', 'mine', 'done', 'overdue'])
    expect(filtersIn('directory')).toEqual([])
  })

  it.each([
    ['', '', 'open'],
    ['2027-01-07', '', 'overdue'],
    ['2027-01-08', '', 'open'],
    ['2027-01-08', '08:59', 'overdue'],
    ['2027-01-08', '09:00', 'open'],
    ['2027-01-09', '00:00', 'open'],
  ])('at 9:00 on January 8, a task due %j %j is %s', (day, time, status) =>
    expect(statusOf(task('Call', day, time), NOW)).toBe(status)
  )

  it('a day is over when it is over for the relative', () => {
    const statusIn = (zone: string) =>
      statusOf(task('Call', '2027-01-08'), wallClockAt(Date.parse('2027-01-09T04:59Z'), zone))
    expect(statusIn('America/New_York')).toBe('open')
    expect(statusIn('Europe/London')).toBe('overdue')
  })

  it('done sets the time and ends being overdue; reopening clears it', () => {
    const done = task('Call', '2020-01-01', '', taskProgress(true, 5000))
    expect([statusOf(done, NOW), done.data.doneAt]).toEqual(['done', 5000])
    expect(taskProgress(false, 6000)).toStrictEqual({
      status: 'open',
      doneAt: undefined,
      doneByName: undefined,
      doneById: undefined,
    })
  })

  it.each([
    [true, '', 'active'],
    [false, '', 'stopped'],
    [true, '2027-01-08', 'active'],
    [true, '2027-01-07', 'stopped'],
  ])('a medication with active %s and stop date %j is %s', (active, stopDate, status) =>
    expect(statusOf(itemFrom('medication', { name: 'A', dose: '1', active, stopDate }), NOW)).toBe(status)
  )

  it('lists emergency facts beside the active medications, with no status', () => {
    const fact = itemFrom('emergencyFact', { label: 'Allergy', value: 'Penicillin' })
    expect([passesFilter(fact, 'active', NOW), passesFilter(fact, 'stopped', NOW)]).toEqual([true, false])
    expect(statusOf(fact, NOW)).toBeUndefined()
  })
})
