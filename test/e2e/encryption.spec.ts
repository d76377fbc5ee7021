import { expect, sampleJpeg, test } from './support'
import { addAppointment } from './support/appointments'
import { attach, savedFiles, textFile } from './support/attachments'
import { addItem } from './support/items'
import { button, fillFields, goBack, row, shown } from './support/screen'

const PROFILE = { Name: 'Ruthanne Weissberg', 'Birth date': '1938-03-01', Notes: 'Hears best on the left' }
const APPOINTMENT = {
  Title: 'Cardiology follow-up',
  Date: '2031-02-17',
  Place: 'Harbor Clinic',
  Notes: 'Bring the diary',
}
const FILE = textFile('Statement for March.txt', 'Closing balance of the account')
const ITEMS: [tab: string, values: Record<string, string>, kind?: string][] = [
  ['People', { Name: 'Dr. Priya Mehta', Phone: '(555) 010-0177', Email: 'priya@clinic.example' }],
  ['Medical', { Name: 'Lisinopril', Dose: '10 mg tablet', Schedule: 'Every morning' }, 'Medication'],
  ['Medical', { Label: 'Drug allergy', Details: 'Penicillin' }, 'Emergency fact'],
  ['Tasks', { Title: 'Refill the prescription', 'Assigned to': 'Annabelle', 'Due date': '2031-05-06' }],
  ['Papers', { Title: 'Last will and testament', Notes: 'In the hall desk' }],
  [
    'Finance',
    {
      Institution: 'Harbor Savings',
      'Account number': '004277193058',
      Username: 'rweissberg38',
      Password: 'lilac-Teapot-61',
    },
    'Account',
  ],
]

/** The bytes as they are, in hexadecimal, and in base64 at each of its three alignments. */
function spellingsOf(plain: Buffer) {
  const base64 = [0, 1, 2].map((skip) => plain.subarray(skip).toString('base64').replace(/.?=*$/, ''))
  return [plain, plain.toString('hex'), ...base64]
}

test('acceptance 7: nothing typed is in the database, the blobs, the log or the phone’s cache', async ({
  phone,
  server,
}) => {
  const { page } = phone
  const openTab = (name: string) => page.getByRole('tab', { name }).click()
  await button(page, 'Add the first relative').click()
  await fillFields(page, PROFILE)
  await button(page, 'Save').click()
  await row(page, 'Calendar').click()
  await addAppointment(page, APPOINTMENT)
  for (const [tab, values, kind] of ITEMS) {
    await goBack(page)
    await openTab(tab)
    await addItem(page, values, kind)
  }
  await attach(phone, 'PDF or file', [FILE, await sampleJpeg(page)])
  await expect(savedFiles(phone)).toHaveCount(2)
  await phone.sync()
  await expect(shown(page, 'Waiting to sync')).toHaveCount(0)

  const accountId = await phone.withVault((vault) => vault.accountId)
  const count = async (table: string) =>
    (
      await server.sql(`SELECT FROM ${table} JOIN sections ON sections.id = section_id WHERE owner_id = $1`, [
        accountId,
      ])
    ).length
  const covers = 7
  expect({ records: await count('records'), blobs: await count('blobs') }).toEqual({
    records: covers + ITEMS.length + 3,
    blobs: 3,
  })
  expect(server.log()).toContain('/records')

  const typed = [PROFILE, APPOINTMENT, ...ITEMS.map(([, values]) => values)].flatMap(Object.values)
  const implied = ['medication', 'financial', 'image/jpeg', '\x00\x10JFIF\x00\x01']
  const secrets = [...typed, ...implied, FILE.name, FILE.buffer.toString()]
  const places = {
    database: await server.databaseDump(),
    blobs: await server.blobBytes(),
    log: Buffer.from(server.log()),
    phone: await phone.storedBytes(),
  }
  for (const [place, bytes] of Object.entries(places)) {
    expect(bytes.length, place).toBeGreaterThan(1000)
    const found = secrets.filter((secret) =>
      spellingsOf(Buffer.from(secret)).some((spelling) => bytes.includes(spelling))
    )
    expect(found, place).toEqual([])
  }
})
