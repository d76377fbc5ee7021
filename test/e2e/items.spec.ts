import { expect, test } from './support'
import { saveDoseForm } from './support/doses'
import { addItem, editItem } from './support/items'
import { button, heading, row, shown, startInSection } from './support/screen'

interface Case {
  name: string
  section: string
  kind?: string
  empty: string
  values: Record<string, string>
  title: string
  details: string[]
  other: Record<string, string>
  edit: [label: string, value: string]
  query: string
}

const CASES: Case[] = [
  {
    name: 'contact',
    section: 'Directory',
    empty: 'No contacts yet',
    values: { Name: ' Dr. José Mehta ', Category: 'Doctor', Phone: '(555) 010-0142 ext. 3', Email: 'j@heart.example' },
    title: 'Dr. José Mehta',
    details: ['Doctor', '(555) 010-0142 ext. 3', 'j@heart.example'],
    other: { Name: 'Another' },
    edit: ['Notes', '<b>Park</b> at the back'],
    query: 'JOSE doctor',
  },
  {
    name: 'medication',
    section: 'Medical Log',
    kind: 'Medication',
    empty: 'Nothing recorded yet',
    values: { Name: 'Lisinopril', Dose: '10 mg', Schedule: 'Daily', 'Start date': '2026-03-01' },
    title: 'Lisinopril 10 mg',
    details: ['Active', 'Daily', 'From Mar 1, 2026 · Entered by you'],
    other: { Name: 'Another', Dose: '1 mg' },
    edit: ['Notes', 'Mornings {{value}} $t(common.save)'],
    query: 'mornings',
  },
  {
    name: 'fact',
    section: 'Medical Log',
    kind: 'Emergency fact',
    empty: 'Nothing recorded yet',
    values: { Label: 'Allergy', Details: 'Penicillin' },
    title: 'Allergy',
    details: [],
    other: { Label: 'Another', Details: 'O positive' },
    edit: ['Details', 'Penicillin and latex'],
    query: 'latex',
    isFolded: true,
  },
  {
    name: 'account',
    section: 'Financial Vault',
    kind: 'Account',
    empty: 'No accounts or bills yet',
    values: { Institution: 'Harbor Bank', 'Account number': '0044 7100', Website: 'bank.example' },
    title: 'Harbor Bank',
    details: ['bank.example', '••••••••'],
    other: { Institution: 'Another', 'Account number': '1' },
    edit: ['Account type', 'Checking'],
    query: 'check',
  },
  {
    name: 'task',
    section: 'Care Tasks',
    empty: 'No tasks yet',
    values: { Title: 'Refill pills', 'Assigned to': 'Sam', 'Due date': '2027-01-12', Time: '14:30' },
    title: 'Refill pills',
    details: ['Open', 'Sam', 'Jan 12, 2027 at 2:30 PM'],
    other: { Title: 'Another' },
    edit: ['Notes', 'Ask for 90 days'],
    query: 'sam',
  },
  {
    name: 'document',
    section: 'Document Vault',
    empty: 'No documents yet',
    values: { Title: 'Signed proxy', Type: 'Power of attorney', 'Date issued': '1968-03-01' },
    title: 'Signed proxy',
    details: ['Power of attorney · Issued Mar 1, 1968'],
    other: { Title: 'Another' },
    edit: ['Notes', 'Hall desk'],
    query: 'attorney',
  },
]

for (const { name, section, kind, empty, values, title, details, other, edit, query, isFolded } of CASES) {
  test(`${name}: add, edit, reload, search and delete`, async ({ phone }) => {
    const { page } = phone
    // The emergency card counts the other facts, and names an allergy whatever is searched for.
    const otherRow = row(page, isFolded ? 'emergency fact' : 'Another')
    const ownRow = row(page, title).filter({ hasNotText: 'emergency fact' })
    await startInSection(page, section)
    await expect(heading(page, empty)).toBeVisible()
    await addItem(page, other, kind)
    await button(page, 'Back').click()
    await addItem(page, values, kind)
    await expect(heading(page, title)).toBeVisible()
    await editItem(page, { [edit[0]]: edit[1] })
    await expect(shown(page, edit[1])).toBeVisible()

    await phone.reload()
    await button(page, /^Ruth/).click()
    await row(page, section).click()
    await expect(otherRow).toBeVisible()
    await page.getByRole('searchbox').fill('zebra')
    await expect(page.getByRole('heading', { name: /^No .* match$/ })).toBeVisible()
    await page.getByRole('searchbox').fill(query)
    await expect(ownRow).toBeVisible()
    await expect(row(page, 'Another')).toBeHidden()
    await ownRow.click()
    for (const text of [...details, edit[1]]) await expect(shown(page, text)).toBeVisible()

    await button(page, `Delete ${name}`).click()
    await button(page, 'Cancel').click()
    await button(page, `Delete ${name}`).click()
    await button(page, 'Delete').click()
    await button(page, 'Clear the search').click()
    await expect(otherRow).toBeVisible()
    await expect(ownRow).toBeHidden()
  })
}

test('medications are filtered as active or stopped, and a search points to the other filter', async ({
  phone: { page },
}) => {
  await startInSection(page, 'Medical Log')
  await addItem(page, { Name: 'Warfarin', Dose: '2 mg' }, 'Medication')
  await saveDoseForm(page, 'Stop')
  await expect(shown(page, 'Stopped')).toBeVisible()
  await button(page, 'Back').click()
  await expect(heading(page, 'No active medications')).toBeVisible()
  await addItem(page, { Name: 'Apixaban', Dose: '5 mg' }, 'Medication')
  await button(page, 'Back').click()
  await expect(row(page, ' mg')).toHaveText([/Apixaban/])

  await page.getByRole('searchbox').fill('warf')
  await button(page, 'Show 1 under Stopped').click()
  await button(page, 'Clear the search').click()
  await expect(row(page, ' mg')).toHaveText([/Warfarin/])
})

test('a task is overdue once its day is over, until it is done', async ({ phone }) => {
  const { page } = phone
  const show = (name: string) => page.getByRole('radio', { name }).click()
  await startInSection(page, 'Care Tasks')
  await addItem(page, { Title: 'Pay the gas bill', 'Due date': '2027-01-08' })
  await button(page, 'Back').click()
  await show('Overdue')
  await expect(heading(page, 'Nothing is overdue')).toBeVisible()
  await phone.setClock('2027-01-09T00:00:00-05:00')
  await row(page, 'Pay the gas bill').click()
  await button(page, 'Mark as done').click()
  await expect(shown(page, /^Jan\s9,\s2027 at 12:0\d\sAM$/)).toBeVisible()
  await button(page, 'Back').click()
  await expect(heading(page, 'Nothing is overdue')).toBeVisible()
  await show('Open')
  await expect(heading(page, 'All caught up')).toBeVisible()
  await show('Done')
  await row(page, 'Pay the gas bill').click()
  await button(page, 'Reopen').click()
  await expect(shown(page, 'Overdue')).toBeVisible()
  await expect(shown(page, 'Finished')).toBeHidden()
})

test('a medication links to its prescriber, and stays whole when they are deleted', async ({ phone: { page } }) => {
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dr. Mehta' })
  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Medical' }).click()
  await addItem(page, { Name: 'Apixaban', Dose: '5 mg' }, 'Medication')
  await button(page, 'Edit').click()
  await button(page, /^Prescribed by/).click()
  await page.getByRole('radio', { name: 'Dr. Mehta' }).click()
  await button(page, 'Save').click()
  await expect(button(page, 'Edit')).toBeVisible()
  await row(page, 'Dr. Mehta').click()
  await button(page, 'Delete contact').click()
  await button(page, 'Delete').click()
  await expect(heading(page, 'Apixaban 5 mg')).toBeVisible()
  await expect(shown(page, 'No longer in the Directory')).toBeVisible()
})
