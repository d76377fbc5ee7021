import { textOf, textPages } from '../support/pdfPages'
import { expect, samplePdf, test } from './support'
import { exportWith, sharedFile, startExport } from './support/export'
import { answerCheck, lockAndCancel, setLock, unlock } from './support/lock'
import { button, field, mentioning, row, shown, startInSection } from './support/screen'

const PASSWORD = 'harbor42x'
const SECRETS = ['0042 7719 3058', 'rweiss38', 'lilac-Teapot-61']
const PRINTER = `${process.env.E2E_PRINTER_URL}/`

test('acceptance 10: the whole profile is exported as a PDF that opens only with its password', async ({
  openPhone,
}) => {
  const phone = await openPhone('main', { timeZone: 'Pacific/Auckland' })
  const { page } = phone
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await button(page, 'Export').click()
  await startExport(phone, 'harbor4', PASSWORD)
  await expect(page.getByRole('alert')).toHaveText([/at least 8 characters/, /do not match/])

  const { name, bytes } = await exportWith(phone, PASSWORD)
  expect(name).toBe('Tendfold export 2027-01-09.pdf')
  await expect(textOf(bytes)).rejects.toThrow('No password given')
  await expect(textOf(bytes, 'harbor42X')).rejects.toThrow('Incorrect Password')
  const pages = await textPages(bytes, PASSWORD)
  const text = pages.map((each) => each.text).join(' ')
  const typed = [
    'Hears best',
    'Corner Drug',
    '7 Market Square',
    'Penicillin',
    'Harbor Savings',
    'Physical therapy',
    'Refill',
    'Advance directive',
  ]
  const sections = ['Directory', 'Medical Log', 'Financial Vault', 'Calendar', 'Care Tasks', 'Document Vault']
  for (const words of [...typed, ...sections, 'dots are left out', 'no medical, legal or financial advice'])
    expect(text).toContain(words)
  for (const secret of SECRETS) expect(text).not.toContain(secret)
  expect(typed.filter((words) => bytes.includes(words))).toEqual([])
  expect(bytes.includes('/AESV3')).toBe(true)
  pages.forEach(({ text, footer, points }, index) => {
    expect(points).toEqual([612, 792])
    expect(text).toContain('Ruth · Born March 1, 1938')
    expect(footer).toBe(`Page ${index + 1} of ${pages.length}`)
  })
})

test('one section holds nothing from the others but a linked name, and tells what it lacks', async ({ openPhone }) => {
  const phone = await openPhone('main', { locale: 'en-GB' })
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.withVault((vault) => {
    const items = Object.values(vault.store.getState().contents).flatMap(({ entries }) => [...entries.values()])
    const { id, sectionId } = items.find(({ data }) => data?.name === 'Apixaban')!
    const file = { kind: 'file', fileName: 'Doses.txt', mimeType: 'text/plain', bytes: Uint8Array.of(1) } as const
    return vault.save(sectionId, [{ op: 'attach', parentId: id, file }])
  })
  await button(page, /^Ruth/).click()
  await row(page, 'Medical Log').click()
  await button(page, 'More').click()
  await button(page, 'Export this section').click()
  await startExport(phone, PASSWORD)
  await expect(shown(page, 'Apixaban 2.5 mg · It is not a photo or a PDF.')).toBeVisible({ timeout: 90_000 })
  expect(await phone.opened()).toEqual([])

  const { bytes } = await sharedFile(phone, () => button(page, 'Send or save the PDF').click())
  const pages = await textPages(bytes, PASSWORD)
  expect(pages.at(-1)?.points).toEqual([595, 842])
  const text = pages.map((each) => each.text).join(' ')
  expect(text).toMatch(/Dr\. Priya Mehta.*Doses\.txt.*Warfarin 2 mg Stopped/)
  expect(text).not.toMatch(/Hears best|010-0177|010-0131|Market Square|Harbor Savings|Physical therapy/)
})

test('a file that is unticked is only named, and the others go in', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  const fileName = await phone.withVault((vault) => {
    const { relatives, contents } = vault.store.getState()
    const { entries } = contents[relatives.find(({ displayName }) => displayName === 'Ruth').sections.medical.id]
    return [...entries.values()].find(({ type }) => type === 'attachment').data.fileName
  })
  for (const name of [/^Ruth/, 'Export', 'Choose files']) await button(page, name).click()
  await expect(page.getByRole('heading', { name: /Files: \d+ of 60 MB/ })).toBeVisible()
  await page.getByRole('checkbox', { name: fileName }).first().click()

  const text = await textOf((await exportWith(phone, PASSWORD)).bytes, PASSWORD)
  expect(text).toContain(`${fileName} It was not chosen`)
  expect(text).toContain('Attachment 1')
})

test('a section with more than 60 MB of files is exported once some are unticked', async ({ phone }) => {
  const { page } = phone
  // Uploading this much would stall the page for many seconds.
  await phone.setOffline(true)
  await startInSection(page, 'Document Vault')
  await phone.withVault(
    (vault, small) => {
      const parentId = vault.newId()
      const large = new Uint8Array(20 * 1024 * 1024)
      large.set(small)
      const attach = (fileName, bytes) => ({
        op: 'attach',
        parentId,
        file: { kind: 'pdf', fileName, mimeType: 'application/pdf', bytes },
      })
      return vault.save(vault.store.getState().relatives[0].sections.documents.id, [
        { op: 'put', id: parentId, type: 'document', data: { title: 'House', docType: 'other' } },
        attach('Deed.pdf', Uint8Array.from(small)),
        ...[1, 2, 3].map((number) => attach(`Survey ${number}.pdf`, large)),
      ])
    },
    [...(await samplePdf({ text: 'Deed of the house' })).buffer]
  )
  for (const name of ['More', 'Export this section']) await button(page, name).click()
  await startExport(phone, PASSWORD)
  await expect(mentioning(page, 'come to 61 MB, and one PDF holds 60 MB')).toBeVisible()

  await button(page, 'Choose files').click()
  for (const number of [1, 2, 3]) await page.getByRole('checkbox', { name: `Survey ${number}` }).click()
  await expect(page.getByRole('heading', { name: 'Files: 1 of 60 MB' })).toBeVisible()
  const text = await textOf((await exportWith(phone, PASSWORD)).bytes, PASSWORD)
  expect(text).toContain('Deed of the house')
  expect(text).toContain('Survey 2.pdf It was not chosen')
})

test('a failed, stopped or refused export shares nothing, and secrets go in when ticked', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await row(page, 'Financial Vault').click()
  await button(page, 'More').click()
  await button(page, 'Export this section').click()
  for (const secrets of ['account numbers', 'usernames', 'website passwords'])
    await page.getByRole('checkbox', { name: `Include ${secrets}` }).click()

  await page.route(PRINTER, (route) => route.fulfill({ body: 'no PDF' }))
  await startExport(phone, PASSWORD)
  await expect(mentioning(page, 'could not be made, and nothing was kept')).toBeVisible()

  await page.route(PRINTER, () => {})
  await button(page, 'Export').click()
  await expect(shown(page, 'Laying out the pages…')).toBeVisible()
  await button(page, 'Stop').click()
  await expect(field(page, 'Password again')).toHaveValue(PASSWORD)
  expect(await phone.opened()).toEqual([])

  await page.unrouteAll()
  await setLock(phone, 0)
  await button(page, 'Export').click()
  await answerCheck(phone, false)
  await button(page, 'Export').click()
  const { bytes } = await sharedFile(phone, () => answerCheck(phone, true))
  const text = await textOf(bytes, PASSWORD)
  for (const secret of SECRETS) expect(text).toContain(secret)
  expect(text).not.toMatch(/left out|1938/)
  expect(await phone.opened()).toHaveLength(1)
})

test('a PDF that is finished behind the lock is handed over only after the unlock', async ({ phone }) => {
  const { page } = phone
  await phone.withVault((vault) => vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' }))
  for (const name of [/^Ruth/, 'Export']) await button(page, name).click()
  await setLock(phone, 0)
  await page.route(PRINTER, (route) => lockAndCancel(phone).then(() => route.continue()), { times: 1 })
  await startExport(phone, PASSWORD)
  await answerCheck(phone, true)
  await expect(page.getByText('The PDF is ready')).toBeAttached({ timeout: 90_000 })
  expect(await phone.opened()).toEqual([])
  const { bytes } = await sharedFile(phone, () => unlock(phone))
  expect(await textOf(bytes, PASSWORD)).toContain('Ruth')
})
