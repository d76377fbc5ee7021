import { expect } from '@playwright/test'
import { calendar, event, local } from '../../../../packages/core/src/ics/__tests__/files'
import { showRecoveryCode } from '../account'
import { attach, openInApp, textFile } from '../attachments'
import { pickContact, saveAndCall } from '../contacts'
import { breakCache } from '../damage'
import { chooseRepeat, openNewItem, saveItem } from '../items'
import { continueUnlocked, lockAndCancel, removePasscode, setLock, tryLockWithoutPasscode } from '../lock'
import { exportWith } from '../export'
import type { Phone } from '../phone'
import { sampleJpeg, samplePdf } from '../sampleFiles'
import { button, field } from '../screen'
import { SHARING_STOPS } from './sharingStops'
import { pastDirectionMarks, settle, type Stop } from './walk'

const here = async () => {}
const tap = (role: 'tab' | 'radio' | 'switch' | 'checkbox', name: string | RegExp) => (phone: Phone) =>
  phone.page.getByRole(role, { name }).click()
const search = (words: string) => (phone: Phone) => phone.page.getByRole('searchbox').fill(words)

/** A list draws a row only as it nears the screen. */
const scrollAndTap =
  (name: RegExp) =>
  async ({ page }: Phone) => {
    const { width, height } = page.viewportSize()!
    await page.mouse.move(width / 2, height / 2)
    const target = button(page, pastDirectionMarks(name))
    if ((await target.count()) === 0) await page.mouse.wheel(0, -100 * height)
    await expect(async () => {
      await settle(page)
      if ((await target.count()) === 0) await page.mouse.wheel(0, height / 2)
      expect(await target.count()).toBeGreaterThan(0)
    }).toPass({ timeout: 60_000, intervals: [0] })
    await settle(page)
    await target.first().click()
  }

function chooseCalendarFile(phone: Phone) {
  const text = calendar(
    event('UID:dentist', 'SUMMARY:Dentist', local('DTSTART', '20270114T0900')),
    event('UID:flu', 'SUMMARY:Flu shot', local('DTSTART', '20270202T0900')),
    event('UID:drops', 'SUMMARY:Eye drops', local('DTSTART', '20270111T0800'), 'RRULE:FREQ=HOURLY')
  )
  return phone.answerPicker(textFile('visits.ics', text), () => button(phone.page, 'Choose a file').click())
}

function chooseTable(phone: Phone) {
  const file = textFile('people.csv', 'Name,Email,Door code\nDana Okafor,dana@clinic.example,4417\nSam Lee,ask Dana,')
  return phone.answerPicker(file, () => button(phone.page, 'Choose a file').click())
}

const changeThen = (action: string) => async (phone: Phone) => {
  await field(phone.page, 'Notes').fill('Bring the walker.')
  await button(phone.page, action).click()
}

const repeatAs =
  (choice: string) =>
  async ({ page }: Phone) => {
    for (const name of ['Edit', /^Repeat:/, /^Repeat:/]) await button(page, name).click()
    await page.getByRole('radio', { name: choice }).click()
  }

async function saveForFollowing({ page }: Phone) {
  for (const name of ['Save', /^This and following/]) await button(page, name).click()
}

async function scanPage(phone: Phone) {
  await attach(phone, 'Scan a document', await sampleJpeg(phone.page))
  await button(phone.page, /^Enlarge/).waitFor()
}

/** Saving over an item without having seen it keeps the earlier version as a conflict copy. */
async function overwriteAccount(phone: Phone) {
  await phone.withVault((vault) => {
    const items = Object.values(vault.store.getState().contents).flatMap(({ entries }) => [...entries.values()])
    const { id, sectionId, type, data } = items.find(({ data }) => data?.password)!
    return vault.save(sectionId, [{ op: 'put', id, type, data: { ...data, password: 'other', notes: 'Closed.' } }])
  })
  await phone.page.getByRole('group', { name: 'Conflict copy' }).first().waitFor()
}

async function deleteAccount(phone: Phone) {
  await phone.withVault(async (vault) => {
    const [sectionId, id] = [vault.store.getState().relatives[0]!.sections.financial!.id, vault.newId()]
    const data = { institution: 'Harbor Bank', accountNumber: '4471' }
    await vault.save(sectionId, [{ op: 'put', id, type: 'account', data }])
    await vault.save(sectionId, [{ op: 'delete', item: vault.store.getState().contents[sectionId]!.entries.get(id)! }])
  })
  await button(phone.page, 'Recently deleted').click()
  await button(phone.page, /^Harbor Bank/).waitFor()
}

async function startBill({ page }: Phone) {
  await openNewItem(page, 'Bill')
  await field(page, 'Due date').fill('2027-01-04')
  await chooseRepeat(page, 'Monthly')
}

async function addRelative(phone: Phone) {
  await phone.withVault((vault) => vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' }))
}

/** From a new phone. */
// prettier-ignore
export const EMPTY_TOUR: Stop[] = [
  ['first launch', here],
  ['restore', 'I have a recovery code', ['restore, refused', 'Restore my information']],
  ['new relative', 'Add the first relative',
    ['new relative, refused', 'Save'],
    ['photo sheet', 'Add a photo'],
    ['time zone sheet', /^Time zone/]],
  ['home, nothing coming', addRelative],
  ['empty hub', /^Ruth/,
    ['empty summary', /^Emergency summary/],
    ['nothing deleted', 'Recently deleted'],
    ['recently deleted', deleteAccount, ['deleted item', /^Harbor Bank/]],
    ['empty Directory', /^Directory/,
      ['new contact', /^Add an? /, ['new contact, refused', 'Save'],
        ['contact from the phone', ({ page }) => pickContact(page, 'Dr. Priya Mehta'), ['which number', saveAndCall]]],
      ['empty Medical Log', tap('tab', 'Medical'),
        ['what to add', /^Add an? /, ['new medication', 'Medication']]],
      ['empty Financial Vault', tap('tab', 'Financ'), ['account or bill', /^Add an? /, ['new account', 'Account']],
        ['new bill', startBill, ['new bill, refused', 'Save'],
          ['bill', ({ page }) => saveItem(page, { Payee: 'Electricity', Amount: '$140' }),
            ['one date of a bill', /^Thursday, February 4/], ['bill paid', 'Mark paid']]]],
      ['empty Calendar', tap('tab', 'Calendar'), ['new appointment', 'Add an appointment']],
      ['empty Care Tasks', tap('tab', 'Tasks'), ['new task', /^Add an? /]],
      ['empty Document Vault', tap('tab', /Papers|Document/), ['new document', /^Add an? /]]]],
  ['recovery', (phone) => phone.loseSecureStore(), ['start over', 'Start over']],
  ['damaged cache', breakCache],
]

/** From the sample family's home screen. */
// prettier-ignore
export const FAMILY_TOUR: Stop[] = [
  ['home', here],
  ['family calendar', 'See all', ['family month', tap('radio', 'Month')], ['mine', tap('checkbox', /^Mine/)]],
  ['weekly chore', /^Fill the pill box/],
  ['monthly bill', /^Electricity/],
  ['paper that expires', /^Parking permit/, ['copy to', 'Copy to another relative']],
  ['file from another app', async (phone) => openInApp(phone, await samplePdf()),
    ['where a file goes', /^Ruth/, ['new document from a file', /^New document/]]],
  ['Settings', 'Settings',
    ['own name', /^Your name/],
    ['lock without a passcode', tryLockWithoutPasscode],
    ['lock on', (phone) => setLock(phone, 0), ['lock timeout', /^Lock when I leave/]],
    ['locked', lockAndCancel],
    ['passcode removed', removePasscode],
    ['lock off again', continueUnlocked],
    ['manage plan', /^Manage plan/, ['plans', 'See the plans', ['nothing to restore', 'Restore purchases']]],
    ['recovery code', /^Recovery code/, ['recovery code shown', showRecoveryCode]],
    ['replace the code', /^Replace my recovery code/],
    ['restore on a phone in use', 'I have a recovery code'],
    ['erase account', 'Erase my account', ['erase account, refused', 'Erase everything']],
    ['default reminder', /^Default reminder/],
    ['calendar choice', /^Calendar to copy to/],
    ['copy warning', tap('switch', /^Copy .*Ruth/)]],
  ['hub', /^Ruth/,
    ['emergency summary', /^Emergency summary/],
    ['search', /^Search/, ['search results', search('harbor')]],
    ['edit profile', 'Edit profile', ['delete profile', 'Delete profile']],
    ['recently deleted', 'Recently deleted'],
    ['print', 'Print'],
    ['export', 'Export', ['files to export', 'Choose files'],
      ['export, refused', 'Export'], ['export ready', (phone) => exportWith(phone, 'harbor42x')]],
    ['upcoming', /^Calendar,/,
      ['past', tap('radio', 'Past')],
      ['month', tap('radio', 'Month')],
      ['more', 'More', ['import', 'Import a calendar file', ['import choices', chooseCalendarFile]]],
      ['calendar search', 'Search appointments', ['calendar matches', search('card')]]],
    ['Directory', /^Directory/,
      ['more for a list', 'More', ['table import', 'Import a table', ['table preview', chooseTable,
        ['table columns', 'Check the columns', ['where a column goes', /^Door code/]],
        ['put a row right', scrollAndTap(/^Row .*Sam Lee/)]]]],
      ['contact', scrollAndTap(/^Dr. Priya/), ['edit contact', 'Edit'], ['delete contact', /^Delete/]],
      ['Medical Log', tap('tab', 'Medical'),
        ['emergency card', /Penicillin/,
          ['fact', /Penicillin/, ['edit fact', 'Edit']],
          ['insurance', /^Health insurance/, ['edit insurance', 'Edit']]],
        ['medication with refills', scrollAndTap(/^Furosemide/), ['refilled', 'Refilled']],
        ['medication', scrollAndTap(/^Lisinopril/),
          ['photo', /^Open Label/],
          ['rename a file', /^Rename Label/],
          ['change dose', 'Change dose', ['amounts by weekday', tap('checkbox', /Differs by weekday/)],
            ['change dose, refused', 'Save']],
          ['stop medication', 'Stop'],
          ['what to correct', 'Correct a mistake', ['correct a dose', /^5 mg/]],
          ['edit medication', 'Edit', ['attach', 'Attach']]],
        ['grid of times', scrollAndTap(/^Set the times of all/)],
        ['doses today', tap('radio', 'Today'), ['one dose', /^Apixaban/], ['another day', 'Friday, January 8'],
          ['clock times', /^Clock times/]],
        ['doses yesterday', 'Previous day', ['record of giving', /^Morning/, ['time of giving', 'Correct the time']]],
        ['notes', tap('radio', 'Notes'),
          ['note or reading', 'Add a note or reading', ['new note', 'Write a note']],
          ['table of readings', /^Blood pressure.* over time/,
            ['new reading', 'Record a reading', ['new reading, refused', 'Save']]],
          ['note', scrollAndTap(/^Unsteady/)]]],
      ['Financial Vault', tap('tab', 'Financ'),
        ['account', scrollAndTap(/^Harbor Savings/), ['edit account', 'Edit'], ['conflict copy', overwriteAccount],
          ['earlier versions', 'Earlier versions']]],
      ['Care Tasks', tap('tab', 'Tasks'),
        ['task', scrollAndTap(/^Refill/), ['edit task', 'Edit']],
        ['task ticked', tap('checkbox', /Refill/)]],
      ['Document Vault', tap('tab', /Papers|Document/),
        ['document', scrollAndTap(/^Advance directive/),
          ['scan pages', /^Open Advance/],
          ['edit document', 'Edit', ['scan editor', scanPage, ['scan preview', /^Enlarge/]]]],
        ['no match', search('zzz')]]]],
  ['appointment', /Physical therapy/,
    ['driver', 'Someone else'],
    ['own reminders', /Reminders on this phone/],
    ['copy choice', tap('switch', /^Copy/)],
    ['edit question', /^Correct or remove/],
    ['visit notes', /^Write visit notes/],
    ['move', /^Move to another time/],
    ['stop series', /^Stop the series/],
    ['delete series', 'Delete the whole series'],
    ['monthly repeat', repeatAs('Monthly'), ['weeks of the month', tap('radio', /^the (first|second|third|fourth) /)]],
    ['no repeat', repeatAs('Does not repeat'), ['visits removed', saveForFollowing]],
    ['edit appointment', 'Edit',
      ['repeat', /^Repeat:/, ['repeat choice', /^Repeat:/]],
      ['contact choice', /^Contact:/, ['contact sheet', /^Add someone new/]],
      ['add reminder', 'Add a reminder', ['custom reminder', /^Another time/]],
      ['scope', changeThen('Save')],
      ['discard', changeThen('Cancel')]]],
  ['appointment with a ride', /^Cardiology/, ['ride choice', 'Change who is going']],
  ...SHARING_STOPS,
]
