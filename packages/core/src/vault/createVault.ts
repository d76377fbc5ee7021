import { randomId } from '../crypto'
import { createHistory } from '../history'
import { holdsDates } from '../items'
import { serially } from '../pacing'
import { alter, coverOf, heldSections, openBox, writeIndexes, type Replica, type LocalSection } from '../replica'
import { createSharing, finishAccepting } from '../sharing'
import { createLiveUpdates, createSyncEngine } from '../sync'
import { createAccount, followErasure } from './account'
import { agreedIds } from './agreedIds'
import { readFile } from './attachments'
import { createRecentlyDeleted } from './deleted/recentlyDeleted'
import { tidyAfterSync } from './deleted/tidying'
import { createProfile, deleteProfile, updateProfile } from './profiles'
import { createCodeReplacement, createReplacementSteps } from './replacing'
import { createRestoreCheck } from './restoring'
import { saveEdits } from './saving'
import { settingsSchema } from '../state'
import type { Vault } from './vault'

const POLL_MS = 10_000

/** Sections with dates are decrypted before the others, because reminders and the home screen wait for them. */
function isUrgent(section: LocalSection): boolean {
  const kind = coverOf(section)?.data.kind
  return kind !== undefined && kind !== 'profile' && holdsDates(kind)
}

export function createVault(replica: Replica): Vault {
  const engine = createSyncEngine(
    replica,
    () => followErasure(replica),
    async () => (await tidyAfterSync(vault)) || finishAccepting(replica)
  )
  const restoreCheck = createRestoreCheck(replica, engine.files)
  const sharing = createSharing({ replica, engine })
  const replacementSteps = createReplacementSteps(replica, engine, sharing)
  let poll: ReturnType<typeof setInterval> | undefined
  const isAppOpen = (): boolean => poll !== undefined
  const history = createHistory(replica, isAppOpen)
  const live = createLiveUpdates(replica, (pages) => engine.receive(pages).then(afterSync))

  const decryptAll = serially(async () => {
    const sections = heldSections(replica).sort((first, second) => Number(isUrgent(second)) - Number(isUrgent(first)))
    const results = await Promise.allSettled(
      sections.map((section) => replica.decrypting.last(section, () => !isAppOpen()))
    )
    if (results.some(({ status }) => status === 'rejected')) replica.store.setState({ syncProblem: 'device' })
    if (isAppOpen()) await writeIndexes(replica)
  })

  function thenSync<Result>(work: Promise<Result>): Promise<Result> {
    return work.finally(() => {
      void engine.sweep.run()
      if (isAppOpen()) void engine.syncAfterSave()
    })
  }

  function afterSync(): void {
    void restoreCheck.run()
    void replacementSteps.run()
    if (isAppOpen() && replica.store.getState().syncProblem !== 'unreachable') live.start()
  }

  async function syncUnasked(): Promise<void> {
    await (live.isRunning() ? engine.pollUnlessAtRest() : engine.poll())
    afterSync()
  }

  async function sync(): Promise<void> {
    engine.endFileWaits()
    await engine.records.run()
    afterSync()
  }

  async function filesSettled(): Promise<void> {
    await engine.files.settled()
    await restoreCheck.settled()
    await replacementSteps.settled()
    await engine.sweep.settled()
  }

  const vault: Vault = {
    account: createAccount(replica, sync),
    accountId: replica.identity.accountId,
    idSalt: replica.identity.idSalt,
    codeReplacement: createCodeReplacement(replica),
    history,
    recentlyDeleted: createRecentlyDeleted(replica, thenSync),
    store: replica.store,
    sharing,
    newId: () => randomId(replica.services.cipher),
    agreedIds: (sectionId, names) => agreedIds(replica, sectionId, names),

    createProfile: (fields) => thenSync(createProfile(replica, fields)),
    updateProfile: (profileId, fields, seen) => thenSync(updateProfile(replica, profileId, fields, seen)),
    deleteProfile: (profileId) => thenSync(deleteProfile(replica, profileId)),

    async load(sectionId, turn = 'first') {
      const section = replica.sections.get(sectionId)
      if (section) await replica.decrypting[turn](section)
    },
    save: (sectionId, edits) => thenSync(saveEdits(replica, sectionId, edits)),
    readFile: (attachment, part) => readFile(replica, attachment, part),

    updateSettings: (patch) =>
      alter(replica, (changes) => {
        const { settings } = replica.store.getState()
        return changes.putSettings(
          settingsSchema.parse({ ...settings, ...(typeof patch === 'function' ? patch(settings) : patch) })
        )
      }),
    dismissNotice(...noticeIds) {
      const dismissed = new Set(noticeIds)
      return thenSync(alter(replica, (changes) => changes.dropNotices(({ id }) => dismissed.has(id))))
    },
    readLocal: (name) => openBox(replica, `feature/${name}`),
    writeLocal: (name, value) => alter(replica, (changes) => changes.putBox(`feature/${name}`, value)),

    sync,
    filesSettled,
    resume() {
      poll ??= setInterval(syncUnasked, POLL_MS)
      void history.refresh()
      void decryptAll.run()
      void sync()
    },
    async pause() {
      clearInterval(poll)
      poll = undefined
      live.stop()
      await Promise.all([decryptAll.settled(), engine.records.settled()])
      await writeIndexes(replica)
      await filesSettled()
    },
  }
  return vault
}
