import { randomBytes } from 'node:crypto'
import { sectionIdOf, type WireRecord } from '@tendfold/api'
import {
  box,
  connectTo,
  edit,
  family,
  item,
  newId,
  newShare,
  person,
  share,
  tombstone,
} from '../../../test/contract/family'

/** A shared section with one of everything, and a neighbour who edits another section of the same profile. */
export async function buildScene(url: string) {
  const f = await family(connectTo(url))
  const [editor, viewer, removed] = [await f.join('editor'), await f.join('viewer'), await f.join('editor')]
  await f.setAccess([{ ...removed.share, status: 'removed' }])
  const [record, cover] = [item(), item({ id: f.sectionId })]
  const { cursor } = await f.write([record, cover])

  const [neighbour, stranger] = [await person(connectTo(url)), await person(connectTo(url))]
  const zone = { zoneName: newId(), keyId: f.keyId, ringBox: box() }
  const otherId = sectionIdOf(f.owner.id, zone.zoneName)
  await f.owner.api.putProfile(f.profileId, { zones: [...f.zones, zone] })
  const shares = [share({ role: 'editor', memberId: neighbour.id })]
  await f.owner.api.putAccess(otherId, { ...(await f.listed(otherId)), keyId: f.keyId, shares })

  const [blob, invitation] = [await f.attach(record.id), await f.invite()]
  const [section, otherSection] = [await f.listed(), await f.listed(otherId)]
  const people = { owner: f.owner, editor, viewer, removed, neighbour, stranger }
  return { ...f, people, record, cover, cursor, blob, invitation, section, otherSection }
}
export type Scene = Awaited<ReturnType<typeof buildScene>>

export const PEOPLE = ['owner', 'editor', 'viewer', 'removed', 'neighbour', 'stranger'] as const
export const BAD_TOKENS = ['missing', 'expired', 'forged', 'unsigned'] as const

/** Statuses in the order of `PEOPLE`, and then of `BAD_TOKENS`. */
const signedIn = (...statuses: number[]) => [...statuses, ...BAD_TOKENS.map(() => 401)]
const always = (status: number) => [...PEOPLE, ...BAD_TOKENS].map(() => status)
const ANY_ACCOUNT = signedIn(200, 200, 200, 200, 200, 200)
const READERS = signedIn(200, 200, 200, 404, 404, 404)
const WRITERS = signedIn(200, 200, 403, 404, 404, 404)
const OWNER = signedIn(200, 403, 403, 404, 404, 404)
const INVITEES = signedIn(409, 409, 409, 200, 200, 200)
const NOT_THERE = signedIn(404, 404, 404, 404, 404, 404)
const NEXT_DOOR = signedIn(200, 404, 404, 404, 200, 404)
const NEXT_DOOR_OWNER = signedIn(200, 404, 404, 404, 403, 404)
const NO_SUCH_SHARE = signedIn(404, 404, 404, 404, 403, 404)

export type Row = [route: string, statuses: number[], path: string, body?: unknown]

export function rowsFor(scene: Scene): Row[] {
  const { sectionId, profileId, keyId, record, cover, blob, people, invitation } = scene
  const at = `/sections/${sectionId}`
  const batch = (write: WireRecord) => ({ keyId, witness: null, writes: [item(), write] })
  const single = (write: WireRecord) => ({ ...write, sectionId, keyId })
  const file = (id: string, recordId: string) => `/attachments/${id}?sectionId=${sectionId}&recordId=${recordId}`
  const shareOf = ({ share: { id } }: { share: { id: string } }) => `${at}/shares/${id}`
  const claim = { claimToken: invitation.claimToken, memberBox: box() }
  return [
    ['GET /health', always(200), '/health'],
    ['OPTIONS *', always(204), at],
    ['POST /accounts', always(200), '/accounts', { loginToken: people.stranger.loginToken }],
    ['POST /tokens', always(200), '/tokens', { loginToken: people.stranger.loginToken }],
    ['POST /tokens', always(404), '/tokens', { loginToken: '0'.repeat(64) }],
    ['DELETE /account', ANY_ACCOUNT, '/account'],
    ['GET /sections', ANY_ACCOUNT, '/sections'],
    ['POST /changes', ANY_ACCOUNT, '/changes', { mark: null }],
    ['PUT /profiles/:id', signedIn(200, 400, 400, 400, 400, 400), `/profiles/${profileId}`, { zones: scene.zones }],
    ['DELETE /profiles/:id', signedIn(200, 404, 404, 404, 404, 404), `/profiles/${profileId}`],
    ['DELETE /profiles/:id', NOT_THERE, `/profiles/${sectionId}`],
    ['PUT /sections/:id/access', OWNER, `${at}/access`, scene.section],
    ['POST /sections/:id/shares', OWNER, `${at}/shares`, newShare(keyId)],
    [
      'POST /sections/:id/shares',
      signedIn(403, 404, 404, 404, 404, 404),
      `/sections/${profileId}/shares`,
      newShare(keyId),
    ],
    ['PATCH /sections/:sectionId/shares/:shareId', OWNER, shareOf(people.viewer), { role: 'editor' }],
    [
      'PATCH /sections/:sectionId/shares/:shareId',
      signedIn(404, 403, 403, 404, 404, 404),
      shareOf(people.removed),
      { role: 'viewer' },
    ],
    ['DELETE /sections/:sectionId/shares/:shareId', OWNER, shareOf(invitation)],
    ['DELETE /sections/:sectionId/shares/:shareId', signedIn(200, 403, 200, 404, 404, 404), shareOf(people.viewer)],
    ['POST /invitations/lookup', INVITEES, '/invitations/lookup', claim],
    ['POST /invitations/claim', INVITEES, '/invitations/claim', claim],
    ['GET /sections/:id/records', READERS, `${at}/records`],
    ['GET /sections/:id/records', signedIn(200, 404, 404, 404, 404, 404), `/sections/${profileId}/records`],
    ['POST /sections/:id/records', WRITERS, `${at}/records`, batch(edit(record))],
    ['POST /sections/:id/records', OWNER, `${at}/records`, batch(tombstone(record))],
    ['POST /sections/:id/records', OWNER, `${at}/records`, batch(edit(cover))],
    ['POST /sections/:id/records', OWNER, `${at}/records`, batch(item({ kind: 'conflict', parentId: cover.id }))],
    ['PUT /records/:id', WRITERS, `/records/${record.id}`, single(edit(record))],
    ['PUT /records/:id', OWNER, `/records/${cover.id}`, single(edit(cover))],
    ['DELETE /records/:id', OWNER, `/records/${record.id}`, single(tombstone(record))],
    ['GET /sections/:id/attachments', READERS, `${at}/attachments`],
    ['GET /attachments/:id', READERS, file(blob.id, record.id)],
    ['GET /attachments/:id/room', WRITERS, `${file(`${newId()}/room`, record.id)}&bytes=50`],
    ['PUT /attachments/:id', WRITERS, file(newId(), record.id), randomBytes(50)],
    ['PUT /attachments/:id', OWNER, file(newId(), cover.id), randomBytes(50)],
  ]
}

/** Requests to the neighbour's section that name the shared section's records, files and shares. */
export function crossedRowsFor({ otherSection, keyId, record, blob, cursor, people }: Scene): Row[] {
  const sectionId = otherSection.id
  const at = `/sections/${sectionId}`
  const theirs = people.viewer.share
  const file = `/attachments/${blob.id}?sectionId=${sectionId}&recordId=${record.id}`
  return [
    ['GET /sections/:id/records', signedIn(409, 404, 404, 404, 409, 404), `${at}/records?since=${cursor}`],
    ['POST /sections/:id/records', NEXT_DOOR, `${at}/records`, { keyId, witness: null, writes: [edit(record)] }],
    ['PUT /records/:id', NEXT_DOOR, `/records/${record.id}`, { ...item({ updatedAt: 0 }), sectionId, keyId }],
    ['DELETE /records/:id', NEXT_DOOR_OWNER, `/records/${record.id}`, { ...tombstone(record), sectionId, keyId }],
    ['GET /attachments/:id', NOT_THERE, file],
    ['PUT /attachments/:id', NOT_THERE, file, randomBytes(50)],
    [
      'PUT /sections/:id/access',
      NEXT_DOOR_OWNER,
      `${at}/access`,
      { ...otherSection, shares: [{ ...theirs, role: 'editor' }] },
    ],
    ['POST /sections/:id/shares', NEXT_DOOR_OWNER, `${at}/shares`, { ...newShare(keyId), id: theirs.id }],
    ['PATCH /sections/:sectionId/shares/:shareId', NO_SUCH_SHARE, `${at}/shares/${theirs.id}`, { role: 'editor' }],
    ['DELETE /sections/:sectionId/shares/:shareId', NO_SUCH_SHARE, `${at}/shares/${theirs.id}`],
  ]
}
