import { calendar, event, local } from '../../packages/core/src/ics/__tests__/files'
import { expect, sampleJpeg, samplePdf, test, type Phone } from './support'
import { handOver, openInApp, textFile, thumbnails, viewedFile } from './support/attachments'
import { openNewItem, saveItem } from './support/items'
import { answerCheck, setLock, unlock } from './support/lock'
import { button, field, heading, mentioning, row, startInSection } from './support/screen'

const addWalter = (phone: Phone) =>
  phone.withVault((vault) => vault.createProfile({ displayName: 'Walter', timeZone: 'America/New_York' }))

test.beforeEach(({ phone }) => startInSection(phone.page, 'Care Tasks'))
test.afterEach(({ phone }) => expect.poll(() => phone.temporaryFiles()).toEqual([]))

test('a PDF opens a closed, locked app, becomes a document, and is renamed and copied', async ({ phone }) => {
  const { page } = phone
  const pdf = await samplePdf()
  await addWalter(phone)
  await setLock(phone, 0)
  await phone.launchFromLink(await handOver(phone, pdf))
  await answerCheck(phone, false)
  await expect(page.getByText('directive')).toHaveCount(0)
  await unlock(phone)

  await expect(heading(page, 'Who is it for?')).toBeVisible()
  await button(page, /^Walter/).click()
  await button(page, /^New document/).click()
  await field(page, 'Title').fill('Living will')
  await button(page, 'Save').click()
  await expect(heading(page, 'Living will')).toBeVisible()

  await button(page, 'Rename directive.pdf').click()
  await field(page, 'File name').fill('Signed copy')
  await button(page, 'Rename').click()
  await expect(button(page, /^Open Signed copy.pdf/)).toBeVisible()
  await button(page, 'Copy to another relative').click()
  await button(page, 'Ruth').click()
  await button(page, 'Show').click()
  expect(await viewedFile(phone, button(page, /^Open Signed copy.pdf/))).toEqual({ ...pdf, name: 'Signed copy.pdf' })
  for (const name of ['Back', 'Back', /^Ruth/, /^Document Vault/]) await button(page, name).click()
  await expect(row(page, 'Living will')).toBeVisible()
})

test('a photo goes to an item over a half-filled form, and notes can be tapped', async ({ phone }) => {
  const { page } = phone
  await openNewItem(page)
  await saveItem(page, { Title: 'Renew the permit', Notes: 'Apply at example.org/permit or call (212) 555-0142.' })
  for (const name of ['example.org/permit', '(212) 555-0142']) await page.getByRole('link', { name }).click()
  expect((await phone.opened()).map(({ target }) => target)).toEqual(['https://example.org/permit', 'tel:2125550142'])

  await button(page, 'Edit').click()
  await field(page, 'Notes').fill('Half a thought')
  await openInApp(phone, await sampleJpeg(page))
  await row(page, 'Renew the permit').click()
  await expect(thumbnails(phone)).toHaveCount(1)
  await button(page, 'Back').click()
  await expect(field(page, 'Notes')).toHaveValue('Half a thought')
})

test('a calendar file is previewed, and its visit takes a PDF and opens its link', async ({ phone }) => {
  const { page } = phone
  const visit = event(local('DTSTART', '20270112T1000'), 'DESCRIPTION:Join at https://example.org/visit')
  await openInApp(phone, textFile('visit.ics', calendar(visit)))
  await button(page, 'Import 1 appointment').click()
  await expect(heading(page, 'Import for Ruth')).toBeHidden()

  await openInApp(phone, await samplePdf())
  await field(page, 'Find an item or visit to attach it to').fill('cardio')
  await row(page, 'Cardiology').click()
  await expect(button(page, /^Open directive.pdf/)).toBeVisible()
  await page.getByRole('link').click()
  expect(await phone.opened()).toEqual([{ kind: 'url', target: 'https://example.org/visit' }])
})

test('a file that cannot be taken is refused by its cause', async ({ phone }) => {
  const causes = [
    [textFile('will.pdf'), 'is named like a PDF but is not one'],
    [textFile('will.pdf', ''), 'is empty'],
    [textFile('will.txt'), 'is not a PDF, a photo or a calendar file'],
  ] as const
  for (const [file, cause] of causes) {
    await openInApp(phone, file)
    await expect(mentioning(phone.page, cause)).toBeVisible()
    await button(phone.page, 'Done').click()
  }
})
