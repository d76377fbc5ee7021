import { expect, test } from './support'
import { textFile } from './support/attachments'
import { button, field, heading, mentioning, row, startInSection } from './support/screen'

const MEDICINES = 'Pills\nMedicine,Dosage,Since,Helps with,PIN\nDigoxin,0.125 mg,5/6/2024,Heart,4417\nEar drops,,,,'

test('a table is put right in its preview, imported, undone, and known when pasted again', async ({ phone }) => {
  const { page } = phone
  const digoxin = page.getByRole('checkbox').filter({ hasText: 'Digoxin' })
  const choose = (name: string) =>
    phone.answerPicker(textFile(name, MEDICINES), () => button(page, 'Choose a file').click())
  await startInSection(page, 'Medical Log')
  await button(page, 'Import a table').click()
  await choose('pills.xlsx')
  await expect(mentioning(page, 'It is not a CSV file')).toBeVisible()

  await choose('pills.csv')
  await expect(mentioning(page, /may hold a secret: .?PIN/)).toBeVisible()
  await page.getByRole('radio', { name: /June 5/ }).click()
  await button(page, 'Check the columns').click()
  await row(page, 'Helps with').click()
  await page.getByRole('radio', { name: 'What it is for' }).click()
  await button(page, 'Hide the columns').click()
  await expect(digoxin).toContainText(/What it is for.*Heart.*June 5, 2024/)
  await row(page, 'Ear drops').click()
  await field(page, 'Dose').fill('2 drops')
  await button(page, 'Use this row').click()
  await button(page, 'Import 2 items').click()
  await expect(row(page, 'Digoxin')).toContainText(/0\.125\smg/)
  await expect(row(page, 'Ear drops')).toContainText(/2\sdrops/)

  await button(page, 'More').click()
  await button(page, 'Import a table').click()
  await field(page, 'Or paste rows').fill('Drug\tDose\ndigoxin\t0.25 mg\nIron\t65 mg')
  await button(page, 'Preview').click()
  await expect(heading(page, 'Already here (1)')).toBeVisible()
  await expect(digoxin).not.toBeChecked()
  await button(page, 'Import 1 item').click()
  await expect(row(page, 'Iron')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(row(page, 'Iron')).toHaveCount(0)
  await expect(row(page, 'Digoxin')).toHaveCount(1)
})
