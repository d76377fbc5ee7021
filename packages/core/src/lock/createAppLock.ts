import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Moment } from './moment'
import {
  initialState,
  showsLockScreen,
  type AppActivity,
  type CheckOutcome,
  type LockPolicy,
  type LockState,
} from './state'
import { nextState, type LockEvent } from './transitions'

interface LockSetup {
  activity: AppActivity
  now(): Moment
  verify(reason: string): Promise<CheckOutcome>
  /** What the system's prompt says when it unlocks the app. */
  unlockReason: string
}

export interface AppLock {
  store: StoreApi<LockState>
  /** The first call comes at launch, and locks the app if the lock is on. */
  setPolicy(policy: LockPolicy): void
  setActivity(activity: AppActivity): void
  /** The only way to the device check. While one is in progress, another is refused. Passing unlocks the app. */
  check(reason: string): Promise<CheckOutcome>
  unlock(): Promise<CheckOutcome>
  /** True at once with the lock off. Otherwise it takes the device check. */
  admit(reason: string): Promise<boolean>
  /** Runs what opens a system screen. With `answersEarly`, that screen may only appear after `open` has resolved. */
  withSystemScreen<Result>(open: () => Promise<Result>, answersEarly?: boolean): Promise<Result>
  /** The user has read that the phone has no passcode. */
  markNoticeRead(): void
  /** Acts now, or as soon as the lock screen has gone. Returns a function that cancels the wait. */
  whenOpen(act: () => void): () => void
}

export function createAppLock({ activity, now, verify, unlockReason }: LockSetup): AppLock {
  const store = createStore(() => initialState(activity))

  function send(event: LockEvent): void {
    store.setState(nextState(store.getState(), event, now()), true)
    // The prompt makes the app inactive again, so it waits until every listener has heard of this change.
    if (store.getState().promptDue) void Promise.resolve().then(promptIfDue)
  }

  function promptIfDue(): void {
    const state = store.getState()
    if (state.promptDue && state.activity === 'active') void check(unlockReason)
  }

  async function check(reason: string): Promise<CheckOutcome> {
    if (store.getState().check) return 'refused'
    send({ type: 'checkBegan' })
    const outcome = await verify(reason).catch((): CheckOutcome => 'refused')
    send({ type: 'checkEnded', outcome })
    return outcome
  }

  return {
    store,
    setPolicy: ({ lockEnabled, lockTimeoutSec }) => send({ type: 'policy', policy: { lockEnabled, lockTimeoutSec } }),
    setActivity: (next) => send({ type: 'activity', activity: next }),
    check,
    unlock: () => check(unlockReason),
    admit: async (reason) => !store.getState().policy?.lockEnabled || (await check(reason)) !== 'refused',
    async withSystemScreen(open, answersEarly = false) {
      send({ type: 'systemScreenBegan' })
      try {
        return await open()
      } finally {
        send({ type: 'systemScreenEnded', answersEarly })
      }
    },
    markNoticeRead: () => send({ type: 'noticeRead' }),
    whenOpen(act) {
      const stop = store.subscribe(actIfOpen)
      function actIfOpen(): void {
        if (showsLockScreen(store.getState())) return
        stop()
        act()
      }
      actIfOpen()
      return stop
    },
  }
}
