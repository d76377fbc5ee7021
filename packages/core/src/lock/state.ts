import type { Moment } from './moment'

export const LOCK_TIMEOUTS_SEC = [0, 60, 300] as const

/** `inactive` is iOS's state under a system prompt or in the app switcher. */
export type AppActivity = 'active' | 'inactive' | 'background'

/** `refused` is a cancelled or failed check, and `unavailable` a phone with no passcode. */
export type CheckOutcome = 'passed' | 'refused' | 'unavailable'

export interface LockPolicy {
  lockEnabled: boolean
  lockTimeoutSec: number
}

/** A length of time that began at some moment. */
export interface Allowance {
  since: Moment
  lastsMs: number
}

export interface LockState {
  /** Null until a vault is open. There is nothing to protect before that. */
  policy: LockPolicy | null
  activity: AppActivity
  locked: boolean
  /** The check should start by itself, once, when the app is in front. */
  promptDue: boolean
  /** The phone has lost its passcode, and the user has yet to read so. */
  passcodeGone: boolean
  /** The device check in progress. */
  check: { hasLeft: boolean } | null
  /** A system screen that the app itself has opened, such as a picker. */
  systemScreen: (Allowance & { hasLeft: boolean; hasEnded: boolean }) | null
  /** From going to the background until being active again. */
  away: (Allowance & { duringCheck: boolean }) | null
  /** How often the user has left the app. The check's own prompt does not count. */
  departures: number
}

export function initialState(activity: AppActivity): LockState {
  return {
    policy: null,
    activity,
    locked: false,
    promptDue: false,
    passcodeGone: false,
    check: null,
    systemScreen: null,
    away: null,
    departures: 0,
  }
}

/** The app cannot be used until the user has done something about it. */
export function isShut({ locked, passcodeGone }: LockState): boolean {
  return locked || passcodeGone
}

/** True while the app is shut, and also while the app switcher could take a picture of it. */
export function showsLockScreen(state: LockState): boolean {
  return isShut(state) || (state.policy?.lockEnabled === true && state.activity !== 'active')
}
