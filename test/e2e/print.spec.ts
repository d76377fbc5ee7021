import { textPages } from '../support/pdfPages'
import { expect, test } from './support'
import { sharedFile } from './support/export'
import { addItem } from './support/items'
import { button, goBack, mentioning, startInSection } from './support/screen'

test('the owner prints each sheet, and is told when the printer fails', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await button(page, /^Ruth/).click()
  await button(page, 'Print').click()
  async function print(name: RegExp) {
    const { bytes } = await sharedFile(phone, () => button(page, name).click())
    const pages = await textPages(bytes)
    expect(pages).toHaveLength(1)
    expect(pages[0].text).toMatch(/Printed January \d+, 2027/)
    expect(pages[0].text).not.toMatch(/Hears best|0042 7719 3058|lilac-Teapot/)
    return { bytes, text: pages[0].text }
  }

  await page.route(`${process.env.E2E_PRINTER_URL}/`, (route) => route.abort())
  await button(page, /^Emergency sheet/).click()
  await expect(mentioning(page, 'is not answering')).toBeVisible()
  await page.unrouteAll()

  expect((await print(/^Emergency sheet/)).text).toMatch(/Born March 1, 1938.*Penicillin.*Apixaban 2\.5 mg.*010-0177/)
  await expect(mentioning(page, 'is not answering')).toBeHidden()
  expect((await print(/^Medication list/)).bytes.includes('/DCTDecode')).toBe(false)
  await page.getByRole('switch', { name: 'Add the insurance cards' }).click()
  expect((await print(/^Medication list/)).bytes.includes('/DCTDecode')).toBe(true)
  expect((await print(/^Next week/)).text).toContain('Physical therapy')
  expect((await print(/^Weight/)).text).toMatch(/Weight.*\d lb/)
})

test('the emergency sheet keeps a labelled phone number on one line', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dr. Mehta', Category: 'Doctor', Phone: 'After hours: (555) 010-0177' })
  await goBack(page, 2)
  await button(page, 'Print').click()
  const { bytes } = await sharedFile(phone, () => button(page, /^Emergency sheet/).click())
  expect((await textPages(bytes))[0].text).toContain('After hours: (555) 010-0177')
})
