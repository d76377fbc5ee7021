import { expect, test } from './support'
import { button, mentioning } from './support/screen'
import { invite } from './support/sharing'
import { lengthenText } from './support/tour'

const SMALL_PHONE = { viewport: { width: 320, height: 568 } }

test('a long name does not push the section out of the question to stop sharing', async ({ openPhone }) => {
  const phone = await openPhone('main', SMALL_PHONE)
  const { page } = phone
  await phone.loadSampleFamily()
  await lengthenText(phone)
  await phone.givePlan()
  await invite(phone, 'documents', 'viewer', 'Sam')
  await button(page, /^Ruth/).click()
  await button(page, 'Share').click()
  await button(page, /^Document Vault/).click()
  await button(page, 'Stop sharing').click()
  const question = mentioning(page, /^Stop sharing .* Document Vault\?$/)
  expect(await question.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2)
})
