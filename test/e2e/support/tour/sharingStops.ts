import { connectTo } from '../../../contract/family'
import { inviteToSection } from '../../../sharing/share'
import { openDevice } from '../../../support/device'
import type { Phone } from '../phone'
import { button, field, row } from '../screen'
import { invite } from '../sharing'
import type { Stop } from './walk'

async function openPeople(phone: Phone) {
  await phone.setOffline(false)
  await phone.givePlan()
  await invite(phone, 'medical', 'viewer', 'Samantha Featherstonehaugh-Cholmondeley')
  await phone.sync()
  await button(phone.page, 'Share').click()
  await button(phone.page, /^Samantha/).waitFor()
}

let makeViewOnly: () => Promise<unknown>
let addContactAsOwner: () => Promise<unknown>

async function receiveInvitation(phone: Phone) {
  const serverUrl = await phone.page.evaluate(() => window.simulatedPhoneSetup!.serverUrl!)
  const { vault } = await openDevice({ now: await phone.now(), connect: connectTo(serverUrl) })
  await vault.updateSettings({ ownName: 'Leo' })
  await vault.createProfile({ displayName: 'Zelda', timeZone: 'America/New_York' })
  const sectionId = vault.store.getState().relatives[0]!.sections.directory!.id
  const { shareId, link } = await inviteToSection(vault, sectionId, { name: 'Anna', role: 'editor' })
  makeViewOnly = () => vault.sharing.setRole(sectionId, shareId, 'viewer')
  const data = { name: 'Dr. Wilhelmina Featherstonehaugh', category: 'doctor' }
  addContactAsOwner = () =>
    vault.save(sectionId, [{ op: 'put', id: vault.newId(), type: 'contact', data }]).then(vault.sync)
  await phone.openLink(link)
  await button(phone.page, 'Accept').waitFor()
}

async function accept({ page }: Phone) {
  await button(page, 'Accept').click()
  await field(page, 'Your name').fill('Anna')
  await button(page, 'Save').click()
  await button(page, 'Leave a section').waitFor()
}

async function haveChangeRefused(phone: Phone) {
  await phone.setOffline(true)
  await phone.withVault((vault) => {
    const { id } = vault.store.getState().relatives.find(({ owned }) => !owned)!.sections.directory!
    const data = { name: 'Dr. Osei', category: 'doctor', notes: 'Ask for the first visit of the day.' } as const
    return vault.save(id, [{ op: 'put', id: vault.newId(), type: 'contact', data }])
  })
  await makeViewOnly()
  await phone.setOffline(false)
  await phone.sync()
}

async function receiveChange(phone: Phone) {
  await addContactAsOwner()
  await phone.sync()
  await row(phone.page, 'Leo added').waitFor()
}

/** From the sample family's home screen. They put the phone online and give it a plan, so they come last. */
// prettier-ignore
export const SHARING_STOPS: Stop[] = [
  ['hub to share from', /^Ruth/,
    ['people and sections', openPeople,
      ['recipient', /^Samantha/, ['remove from all', 'Remove from all sections']],
      ['share sheet', /^Medical Log/,
        ['participant', /^Samantha/, ['withdraw', /^Withdraw/]],
        ['stop sharing', 'Stop sharing'],
        ['invite', 'Invite someone', ['invite, refused', 'Send']]]]],
  ['paste invitation', 'I have an invitation',
    ['damaged invitation', (phone) => phone.openLink('tendfold://invite#cut')],
    ['invitation', receiveInvitation],
    ['shared hub', accept,
      ['section to leave', 'Leave a section', ['leave', /^Directory/]],
      ['refused change', haveChangeRefused, ['notices', /not saved$/, ['dismiss notice', 'Dismiss']]]]],
  ['home with a change', receiveChange, ['what changed', /Leo added/, ['changed item', /^Dr. Wilhelmina/]]],
]
