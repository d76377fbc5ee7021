import { expect, test } from './support'
import { button, field, mentioning, startInSection } from './support/screen'

test('the PDF’s password can be shown, with its look-alike characters named', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  for (const name of ['More', 'Export this section']) await button(page, name).click()
  await field(page, 'Password for the PDF').fill('Island0ak ')
  await button(page, 'Show: Password for the PDF').click()
  await expect(field(page, 'Password again')).toHaveJSProperty('type', 'text')
  await expect(mentioning(page, /1 is a capital i.*3 is a small L.*7 is the digit zero$/)).toBeVisible()
})
