import { CHANGE_ALERT_ID, showChangeAlert } from '@tendfold/core/alerts'
import { givingEdit } from '@tendfold/core/pillBox'
import { expect, test } from 'vitest'
import { family, FUROSEMIDE } from '../journal/family'

const words = {
  privateTitle: (count) => `${count} changes`,
  namedTitle: (count, authors, relatives) => `${count} by ${authors} for ${relatives}`,
}

async function alertAfterSync({ phone, device: { vault, services } }) {
  await phone.sync()
  await showChangeAlert({ vault, notifier: phone.notifier, clock: services.clock }, words)
  await phone.watch.reconcile()
  return phone.notifier.showing.find(({ id }) => id === CHANGE_ALERT_ID)?.title
}

test('a background sync tells both people who recorded one dose, once, though neither has opened the app', async () => {
  const { ann, maria, sam, known, time } = await family('medical')
  const medicines = [{ medicationId: await known('medication', FUROSEMIDE), name: 'Furosemide', dose: '40 mg' }]
  async function give({ device: { vault }, send }, name: string) {
    const givenBy = { accountId: vault.accountId, name }
    const edit = givingEdit(vault.newId(), {
      day: '2027-03-01',
      time: 'morning',
      givenAt: time.now,
      givenBy,
      medicines,
    })
    await send(edit)
    return edit.id
  }
  await sam.phone.set({ namesInReminders: true })
  await give(maria, 'Maria')
  const his = await give(sam, 'Sam')
  expect([await alertAfterSync(maria), await alertAfterSync(sam)]).toEqual(['1 changes', '1 by Maria for Ruth'])

  await sam.edit(his, { recordedTwice: true })
  await maria.phone.relaunch()
  expect([await alertAfterSync(sam), await alertAfterSync(ann)]).toEqual([undefined, '1 changes'])
  expect([await alertAfterSync(maria), maria.phone.notifier.rung.length]).toEqual(['1 changes', 1])
})
