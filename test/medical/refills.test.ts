import { refill } from '@tendfold/core/items'
import { comingUp } from '@tendfold/core/schedule'
import { expect, test } from 'vitest'
import { family, FUROSEMIDE } from '../journal/family'

test('a medication that runs out this week is on Home until someone refills it', async () => {
  const { ann, maria, known, time } = await family('medical')
  const id = await known('medication', { ...FUROSEMIDE, runsOutOn: '2027-03-05' })
  const coming = () => comingUp(ann.device.vault.store.getState(), time.now).coming
  expect(coming()).toMatchObject([{ sort: 'refill', title: 'Furosemide', day: '2027-03-05' }])
  await maria.edit(id, refill('2027-03-01', '2027-04-05')).then(ann.phone.sync)
  expect(coming()).toEqual([])
})
