import { checkPastedTable, checkTableFile, tableFieldsOf, tableKindsIn, tableTextOf } from '@tendfold/core/tables'
import { expect, test } from 'vitest'
import { itemsIn, longTable, MEDICINES, preview, problemsIn } from './reading'

const started = (...dates: string[]) =>
  ['Drug\tDose\tStarted', ...dates.map((date) => `Aspirin\t81 mg\t${date}`)].join('\n')

test('headings choose the kind and the fields, spare columns go to the notes, and secrets go nowhere', async () => {
  const read = await preview(MEDICINES, tableKindsIn('medical'))
  expect(itemsIn(read)).toEqual([
    { name: 'Digoxin', dose: '0.125 mg', startDate: '2024-05-23', active: true, notes: 'Color: Yellow' },
    { name: 'Calcium', dose: '1,200 mg', startDate: '2022-06-07', active: true },
  ])
  expect([problemsIn(read), read.titleRows]).toEqual([['', '', 'missing'], [1]])
  expect((await preview('Payee;Amount\nGas;$4,50', tableKindsIn('financial'))).kind).toBe('bill')
  const corrected = await preview(MEDICINES, 'medication', { corrections: { 6: { dose: '2 drops' } } })
  expect(itemsIn(corrected)[2]).toMatchObject({ name: 'Ear drops', dose: '2 drops' })
})

test('a unit in a heading goes with each bare number under it', async () => {
  const read = await preview('Drug,Dose (mg),Notes\nDigoxin,0.125,a\nVitamin D,1000 IU,b', 'medication')
  expect(itemsIn(read).map(({ dose }) => dose)).toEqual(['0.125 mg', '1000 IU'])
})

test('an account keeps its zeros and spaces, and its notes take only what is known to be harmless', async () => {
  const read = await preview(
    'Bank,Acct #,Password,First pet,Branch\nHarbor,0012, a b ,Rex,Elm\nPier,1.23457E+15,,,',
    'account'
  )
  expect(itemsIn(read)).toEqual([
    { institution: 'Harbor', accountNumber: '0012', password: ' a b ', notes: 'Branch: Elm' },
  ])
  expect(problemsIn(read)).toEqual(['', 'spoiledBySpreadsheet'])
})

test.each(['PIN', 'Door code', 'atm_pin', 'PassWord', 'userName', 'SSN', 'User', 'Passwd', 'P/W'])(
  '%s stays out of the notes',
  async (heading) => {
    expect(JSON.stringify(itemsIn(await preview(`Name,${heading}\nDana,4417`, 'contact')))).toMatch(/^(?!.*4417).*Dana/)
  }
)

test('parts are joined, and an answer that is not on offer is kept in the notes', async () => {
  const read = await preview('Last name,First name,Type\nOkafor,Dana,Dentist\nLee,Sam,DOCTOR', 'contact')
  expect(itemsIn(read)).toMatchObject([
    { name: 'Dana Okafor', category: 'other', notes: 'Type: Dentist' },
    { name: 'Sam Lee', category: 'doctor' },
  ])
})

test('a date that could be either way round is asked about unless its column agrees', async () => {
  expect(itemsIn(await preview(started('4/2/2021', '14/3/2026'), 'medication'))[0]).toMatchObject({
    startDate: '2021-02-04',
  })
  expect(problemsIn(await preview(started('4/2/2021', '14/3/2026', '3/15/2026'), 'medication'))).toEqual([
    'eitherWayRound',
    '',
    '',
  ])
  const asked = await preview(started('4/2/21'), 'medication')
  expect([itemsIn(asked), asked.dateQuestions]).toMatchObject([
    [],
    [{ dayFirst: '2021-02-04', monthFirst: '2021-04-02' }],
  ])
  const answered = await preview(started('4/2/21'), 'medication', { dateOrders: { startDate: 'monthFirst' } })
  expect(itemsIn(answered)).toMatchObject([{ startDate: '2021-04-02' }])
})

test.each(['March 2026', '3/14', '2019', '46095', '2/30/2026', 'last spring'])(
  '%s is not made into a date',
  async (date) => {
    expect(problemsIn(await preview(started(date), 'medication'))).toEqual(['notADate'])
  }
)

test('a task keeps its time and its tick', async () => {
  expect(itemsIn(await preview('Task,Due,Done\nCall,3/14/2027 2:30 PM,x', 'task'))).toEqual([
    { title: 'Call', dueAt: { day: '2027-03-14', time: '14:30' }, status: 'done' },
  ])
})

test('a dose split at its comma, a gap among ticks and an overlong row are not taken', async () => {
  const text = `Drug,Dose,Taking,Notes\nCalcium,1,200 mg,x,\nAspirin,81 mg,,\nIron,65 mg,x,${'é'.repeat(33_000)}`
  expect(problemsIn(await preview(text, 'medication'))).toEqual(['extraCells,notYesOrNo', 'notYesOrNo', 'tooLong'])
})

test('rows without headings all stay, and wait for their columns', async () => {
  const text = 'Aspirin\t81 mg\nIron\t65 mg'
  expect(problemsIn(await preview(text, 'medication'))).toEqual(['missing,missing', 'missing,missing'])
  const read = await preview(text, 'medication', { uses: tableFieldsOf('medication').slice(0, 2) })
  expect(itemsIn(read)).toMatchObject([{ name: 'Aspirin', dose: '81 mg' }, { name: 'Iron' }])
})

test.each([
  ['empty', ' \n\n'],
  ['empty', ',,\n,,'],
  ['noRows', 'Drug,Dose\n'],
  ['notATable', 'BEGIN:VCALENDAR\n'],
  ['notUtf8', 'D\0r\0u\0g\0'],
  ['brokenQuote', 'Drug,Dose\n"Aspirin,81 mg\nIron,65 mg'],
  ['tooManyRows', longTable(2001)],
  ['tooManyColumns', `Drug,Dose\n${'a,'.repeat(201)}`],
])('a table is refused as %s', (problem, text) =>
  expect(preview(text, 'medication')).rejects.toMatchObject({ problem })
)

test('files are refused by size, type and encoding, and the limit itself is taken', async () => {
  expect(() => checkTableFile({ name: 'pills.CSV', sizeBytes: 2 * 1024 * 1024 + 1 })).toThrow('tooLarge')
  expect(() => checkTableFile({ name: 'pills.xlsx', sizeBytes: 9 })).toThrow('notATable')
  expect(() => checkPastedTable('é'.repeat(1024 * 1024 + 1))).toThrow('tooLarge')
  expect(() => tableTextOf(Uint8Array.of(0x4d, 0xfc, 0x6c))).toThrow('notUtf8')
  expect(itemsIn(await preview(longTable(2000), 'medication'))).toHaveLength(2000)
})
