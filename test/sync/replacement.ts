import { attachmentsOf, itemsOfType } from '@tendfold/core/items'
import { stateOf } from '../sharing/circle'
import { openDevice, type Device } from '../support/device'
import { syncFully } from './household'

export const replacementOn = (device: Device) => stateOf(device).settings.replacement
export const bankIdOn = (device: Device) => stateOf(device).relatives.find(({ owned }) => owned)!.sections.financial!.id

export async function bankOn(device: Device) {
  await device.vault.load(bankIdOn(device))
  const content = stateOf(device).contents[bankIdOn(device)]!
  const account = itemsOfType(content, 'account').find(({ data }) => data.institution === 'Harbor Bank')!
  const files = await Promise.all(attachmentsOf(content, account.id).map((each) => device.vault.readFile(each, 'file')))
  return { content, account, files }
}

/** Does what the app and the user do, from wherever a replacement stands, until it reaches `goal`. */
export async function carryOn(phone: Device, goal = 'done', save = true) {
  for (let round = 0; round < 6 && replacementOn(phone)?.step !== goal; round++) {
    const step = replacementOn(phone)?.step
    if (step === undefined) await phone.vault.codeReplacement.begin()
    else if (step === 'copying') await phone.vault.codeReplacement.moveToNewAccount().then(phone.relaunch)
    else await syncFully(phone)
    if (step === 'sending' && save) await phone.vault.updateSettings({ recoveryCodeSaved: true })
  }
  return replacementOn(phone)?.step
}

export async function restoredFrom(phone: Device) {
  const fresh = await openDevice({ connect: phone.services.connect })
  await fresh.vault.account.restore(await phone.vault.account.recoveryCode())
  await fresh.relaunch()
  await syncFully(fresh)
  return fresh
}
