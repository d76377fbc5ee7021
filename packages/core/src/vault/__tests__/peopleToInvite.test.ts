import { expect, test } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { openDevice } from '../../../../../test/support/device'
import { peopleToInvite } from '../replacing/progress'

test('two open invitations to one name are offered again apart, unless they were one link', async () => {
  const { vault } = await openDevice({ connect: createFakeRoutes() })
  await vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const { sections } = vault.store.getState().relatives[0]!
  const invite = (...kinds: string[]) =>
    vault.sharing.invite(
      'Sam',
      kinds.map((kind) => ({ sectionId: sections[kind].id, role: 'viewer' }))
    )
  await invite('financial')
  const { link, shareIds } = await invite('calendar', 'tasks')
  await vault.updateSettings({ invitations: Object.fromEntries(shareIds.map((id) => [id, { link, sent: true }])) })
  const offered = peopleToInvite(vault).map(({ offers }) => offers.map(({ kind }) => kind))
  expect(offered).toEqual([['financial'], ['calendar', 'tasks']])
})
