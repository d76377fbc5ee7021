import { conflictCopiesOf, findLinked } from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { openConnected, syncFully } from '../sync/household'
import { circle, serverForFile, stateOf } from './circle'

const server = serverForFile()

test('Ann’s tablet restores a version from before Ben’s edit: he is told, and her phone puts the edit back', async () => {
  const { ann, sectionId, ...c } = await circle(server)
  const ben = await c.join('editor')
  const tablet = await openConnected(server.url, ann)
  await syncFully(ann, ben)
  await c.setPassword(ben, 'second-password')
  await syncFully(ben, tablet)
  await ben.vault.history.refresh()
  await c.setPassword(ben, 'new-password')
  await syncFully(ben, ann)
  const item = c.accountOn(ann)
  await ann.vault.save(sectionId, [{ op: 'delete', item }])
  await syncFully(ann, tablet)

  await tablet.vault.save(sectionId, [{ op: 'restore', id: item.id }])
  await syncFully(tablet, ben)
  await ben.vault.history.refresh()
  expect(ben.vault.history.store.getState().unseen).toMatchObject([
    { groups: ['password'], by: { accountId: ann.vault.accountId } },
  ])

  await syncFully(ann, ben, tablet)
  for (const device of [ann, ben, tablet]) {
    const content = stateOf(device).contents[sectionId]
    const account = findLinked(content, 'account', item.id)
    expect(account.data.password).toBe('new-password')
    expect([conflictCopiesOf(content, account), stateOf(device).notices]).toEqual([[], []])
  }
})
