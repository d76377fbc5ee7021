import { showChangeAlert } from '@tendfold/core/alerts'
import { watchCalendar, type CalendarWatch } from '@tendfold/core/watch'
import { removeForgottenCopies } from '@tendfold/core/deviceCopy'
import { hasBrokenPages, discardBrokenCache, openVault, type Vault } from '@tendfold/core/vault'
import { create } from 'zustand'
import type { Services } from '../device/services'
import { t } from '../i18n'
import { alertWords } from '../i18n/alertWords'
import { calendarWords } from '../i18n/calendarWords'
import { setRegion } from '../i18n/format'
import { closeSheets, toast, useOverlayStore } from './overlayStore'

/** An open vault, and what runs for as long as it is open. */
export interface Session {
  vault: Vault
  calendar: CalendarWatch
}

export interface Recovery {
  recover(code: string): Promise<void>
  startOver(): Promise<void>
}

type Launch =
  | { phase: 'opening' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'damaged'; rebuild(): Promise<void> }
  | { phase: 'needsRecovery'; recovery: Recovery }
  | { phase: 'ready'; session: Session }

export const useSessionStore = create<Launch>(() => ({ phase: 'opening' }))

function enter(launch: Launch): void {
  useSessionStore.setState(launch, true)
}

/**
 * Runs when the account was erased, or another took its place. It clears what the old one left, and opens a new
 * session.
 */
async function replaceSession(services: Services, { vault, calendar }: Session): Promise<void> {
  enter({ phase: 'opening' })
  closeSheets()
  await Promise.allSettled([calendar.stop(), vault.pause(), services.clearTemporary()])
  useOverlayStore.setState({ toast: null })
  await openSession(services)
  const launch = useSessionStore.getState()
  if (launch.phase !== 'ready') return
  const { restoring, replacement } = launch.session.vault.store.getState().settings
  if (!restoring && !replacement) toast(t('account.erase.done'))
}

/** Someone who has declined the offer can go on using what still opens. The next launch offers it again. */
let wasRebuildOffered = false

function offerRebuild(services: Services): void {
  enter({ phase: 'damaged', rebuild: () => discardBrokenCache(services).then(() => openSession(services)) })
}

function startSession(services: Services, vault: Vault): void {
  const calendar = watchCalendar({ ...services, vault, words: calendarWords })

  const stopFollowing = services.lifecycle.onChange((activity) => {
    if (activity === 'inactive') return
    // Timers stop in the background, so update reminders and calendar copies directly once the last sync has ended.
    if (activity === 'background') void vault.pause().then(calendar.reconcile)
    else vault.resume()
    setRegion(services.region())
    void calendar.reconcile()
  })
  const stopWatching = vault.store.subscribe(({ closed }) => {
    if (!closed) return
    stopWatching()
    stopFollowing()
    void replaceSession(services, { vault, calendar })
  })
  // Launch reads little of the cache, so most breaks in its file show only when a section is decrypted or synced.
  vault.store.subscribe(async ({ syncProblem }, before) => {
    const hasStorageFailed = syncProblem === 'device' && before.syncProblem !== 'device'
    if (!hasStorageFailed || wasRebuildOffered || services.lifecycle.current() === 'background') return
    if (!(await hasBrokenPages(services.database)) || wasRebuildOffered) return
    wasRebuildOffered = true
    stopWatching()
    stopFollowing()
    enter({ phase: 'opening' })
    closeSheets()
    await Promise.allSettled([calendar.stop(), vault.pause()])
    offerRebuild(services)
  })
  // If it fails, the next launch tries again.
  removeForgottenCopies(services, vault.accountId).catch(() => undefined)

  if (services.lifecycle.current() !== 'background') vault.resume()
  enter({ phase: 'ready', session: { vault, calendar } })
}

export async function openSession(services: Services): Promise<void> {
  enter({ phase: 'opening' })
  try {
    setRegion(services.region())
    const opening = await openVault(services)
    if (opening.status === 'ready') return startSession(services, opening.vault)
    if (opening.status === 'damaged') return offerRebuild(services)
    const recovery: Recovery = {
      recover: async (code) => startSession(services, await opening.recover(code)),
      startOver: async () => startSession(services, await opening.startOver()),
    }
    enter({ phase: 'needsRecovery', recovery })
  } catch (error) {
    enter({ phase: 'failed', error })
  }
}

/** Waits for the launch to end, and rejects if it ends without an open vault. */
async function currentSession(): Promise<Session> {
  while (useSessionStore.getState().phase === 'opening') {
    await new Promise<void>((resolve) => {
      const unsubscribe = useSessionStore.subscribe(() => resolve(unsubscribe()))
    })
  }
  const launch = useSessionStore.getState()
  if (launch.phase !== 'ready') throw new Error('The vault is not open')
  return launch.session
}

export async function currentVault(): Promise<Vault> {
  return (await currentSession()).vault
}

/** For the background task. The system may stop it at any moment, so reminders do not wait for the network. */
export async function catchUp(services: Services): Promise<void> {
  // In the background nobody can tap "Try again", and the system may keep the app running for days.
  if (useSessionStore.getState().phase === 'failed') await openSession(services)
  const { vault, calendar } = await currentSession()
  await Promise.all([calendar.reconcile(), vault.sync()])
  await calendar.reconcile()
  // With the app on screen, Home already says what changed. If the alert fails, the next background task tries again.
  const isAway = services.lifecycle.current() !== 'active'
  if (isAway) await showChangeAlert({ ...services, vault }, alertWords).catch(() => undefined)
  await vault.filesSettled()
}
