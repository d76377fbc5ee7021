import { showChangeAlert } from '@tendfold/core/alerts'
import { saveTable } from '@tendfold/core/tables'
import { expect, test } from 'vitest'
import { family } from '../journal/family'
import { MEDICINES, preview, TODAY } from './reading'

test('an import is one line and one alert for the others, is known the next time, and can be undone', async () => {
  const { ann, maria, sectionId } = await family('medical')
  const { vault, services } = maria.device
  const again = async (text: string) => {
    const { rows } = await preview(text, 'medication', {}, vault.store.getState().contents[sectionId])
    return rows.map(({ state }) => state)
  }
  await maria.look()
  const rows = (await preview(MEDICINES, 'medication')).rows.slice(0, 2)
  const { undo } = await saveTable(ann.device.vault, sectionId, { kind: 'medication', rows, today: TODAY })
  await ann.phone.sync()
  expect(await maria.told()).toEqual(['Ann imported 2'])
  const { notifier } = maria.phone
  await showChangeAlert({ vault, notifier, clock: services.clock }, { privateTitle: String, namedTitle: String })
  expect(notifier.showing).toMatchObject([{ title: '1' }])
  expect(await again('Drug,Dose\nDIGOXIN,0.25 mg\nIron,65 mg\nIron,65 mg')).toEqual(['held', 'new', 'repeated'])

  await ann.send(...undo)
  await maria.phone.sync()
  expect(await again(MEDICINES)).toEqual(['new', 'new', 'refused'])
})
