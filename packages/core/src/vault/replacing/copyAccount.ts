import { sectionIdOf } from '@tendfold/api'
import * as cache from '../../cache'
import { contexts, identityOf, randomId, ROOT_SECRET_BYTES } from '../../crypto'
import type { Statement } from '../../device'
import { openBox, storing, type Replica } from '../../replica'
import type { Replacement, Settings } from '../../state'
import { FORGOTTEN_ACCOUNT, keepIncomingSecret } from '../rootSecret'
import { copySection, type Move } from './copySection'
import { missingFilesOf, ownSections } from './ownFiles'
import { peopleToInvite, replacementOf } from './progress'
import { renaming } from './renaming'
import { noteReplacing } from './resuming'

/**
 * The files stay as they are, and are sent again. A file's key opens that file alone, and a file never changes, so a
 * new key would hide nothing from whoever has the old one.
 */
function copyBlobs({ replica, rename }: Move): Statement {
  const blobs = [...replica.blobs.values()].flatMap((blob) => {
    const section = replica.sections.get(blob.sectionId)
    if (section?.access.role !== 'owner') return []
    // A file in Recently deleted is not sent, so it must not show as waiting.
    return { ...rename(blob), uploaded: blob.uploaded && !section.entries.has(blob.recordId) }
  })
  return cache.putBlobs(blobs)
}

async function copyBoxes({ replica, identity, rename }: Move, replacement: Replacement): Promise<Statement[]> {
  const { settings, notices } = replica.store.getState()
  const newSettings: Settings = {
    ...settings,
    replacement,
    recoveryCodeSaved: false,
    restoring: false,
    invitations: {},
  }
  const boxes = new Map<string, unknown>(Object.entries({ settings: newSettings, notices }))
  for (const name of await cache.readPhoneBoxNames(replica.services.database)) {
    const value = await openBox(replica, name).catch(() => undefined)
    if (value !== undefined) boxes.set(name, value)
  }
  return Promise.all(
    [...boxes].map(async ([name, value]) =>
      cache.putBox(name, await identity.wrapper.sealJson(contexts.local(name), rename(value)))
    )
  )
}

/**
 * Makes a new account and hands it the cache, with the user's relatives under new ids and keys. That is one transaction,
 * so a crash leaves the old account or the new one, whole. The sections must be decrypted.
 */
export async function copyToNewAccount(replica: Replica): Promise<void> {
  const { services, identity: former } = replica
  const secret = services.cipher.randomBytes(ROOT_SECRET_BYTES)
  const identity = identityOf(services.cipher, secret)
  const sections = ownSections(replica).map((section) => ({ section, zoneName: randomId(services.cipher) }))
  const rename = renaming(
    { from: former.accountId, to: identity.accountId },
    sections.map(({ section, zoneName }) => [section.id, sectionIdOf(identity.accountId, zoneName)])
  )
  const move: Move = { replica, identity, rename }

  const copies = []
  for (const { section, zoneName } of sections) copies.push(await copySection(move, section, zoneName))
  const boxes = await copyBoxes(move, {
    step: 'sending',
    toInvite: peopleToInvite(replica, replacementOf(replica)?.toInvite),
    missingFiles: missingFilesOf(replica),
    unreadableCount: copies.reduce((sum, { unreadableCount }) => sum + unreadableCount, 0),
    formerLoginToken: former.loginToken,
  })
  const statements = [
    ...cache.clearCache(),
    cache.putAccountId(identity.accountId),
    ...copies.flatMap((copy) => copy.statements),
    ...boxes,
    copyBlobs(move),
  ]

  await noteReplacing(replica, identity.accountId)
  await storing(keepIncomingSecret(services, secret))
  await storing(services.keyStore.set(FORGOTTEN_ACCOUNT, former.accountId))
  await storing(services.database.transact(statements.filter(({ rows }) => rows.length > 0)))
}
