import { MINUTE_MS } from '../time'
import { elapsed, type Moment } from './moment'
import type { Allowance, AppActivity, CheckOutcome, LockPolicy, LockState } from './state'

/** Time for a photo. It is limited, since Android does not say if the user went from a system screen to another app. */
const SYSTEM_SCREEN_MS = 2 * MINUTE_MS
/** Android's call to share resolves first, and the share sheet comes to the front up to this much later. */
const OPENING_LAG_MS = 1500
/** Android's pickers and passcode screen give their result first, and the app is active up to this much later. */
const CLOSING_LAG_MS = 5000

export type LockEvent =
  | { type: 'policy'; policy: LockPolicy }
  | { type: 'activity'; activity: AppActivity }
  | { type: 'checkEnded'; outcome: CheckOutcome }
  | { type: 'systemScreenEnded'; answersEarly: boolean }
  | { type: 'checkBegan' | 'systemScreenBegan' | 'noticeRead' }

function hasRunOut({ since, lastsMs }: Allowance, now: Moment): boolean {
  return elapsed(since, now) >= lastsMs
}

function timeAllowed({ policy }: LockState, now: Moment, atLeastMs: number): Allowance {
  return { since: now, lastsMs: Math.max((policy?.lockTimeoutSec ?? 0) * 1000, atLeastMs) }
}

function withPolicy(state: LockState, policy: LockPolicy): LockState {
  if (!policy.lockEnabled) return { ...state, policy, locked: false, promptDue: false }
  const isLaunch = state.policy === null
  return isLaunch ? { ...state, policy, locked: true, promptDue: true } : { ...state, policy }
}

function leave(state: LockState, now: Moment): LockState {
  const { check, systemScreen } = state
  if (state.away) return state
  const isOnSystemScreen = systemScreen !== null && !hasRunOut(systemScreen, now)
  return {
    ...state,
    check: check && { hasLeft: true },
    systemScreen: isOnSystemScreen && !systemScreen.hasEnded ? { ...systemScreen, hasLeft: true } : null,
    away: { ...timeAllowed(state, now, isOnSystemScreen ? SYSTEM_SCREEN_MS : 0), duringCheck: check !== null },
  }
}

function comeBack(state: LockState, now: Moment): LockState {
  const { away, policy } = state
  if (!away) return state
  const locked = state.locked || (policy?.lockEnabled === true && hasRunOut(away, now))
  // Otherwise cancelling Android's passcode screen would bring it straight back.
  const isFromCheck = state.check !== null || (away.duringCheck && elapsed(away.since, now) < SYSTEM_SCREEN_MS)
  return { ...state, away: null, locked, promptDue: locked && !isFromCheck }
}

function withActivity(state: LockState, activity: AppActivity, now: Moment): LockState {
  if (activity === 'active') return comeBack({ ...state, activity }, now)
  const next = { ...state, activity, departures: state.departures + (state.check ? 0 : 1) }
  return activity === 'background' ? leave(next, now) : next
}

function endCheck(state: LockState, outcome: CheckOutcome, now: Moment): LockState {
  // Going to another app cancels the prompt, and looks no different from it until now.
  if (outcome === 'refused') {
    return { ...state, check: null, departures: state.departures + (state.check?.hasLeft ? 1 : 0) }
  }
  return {
    ...state,
    check: null,
    locked: false,
    promptDue: false,
    passcodeGone: outcome === 'unavailable' && state.policy?.lockEnabled === true,
    away: state.away && { ...state.away, ...timeAllowed(state, now, CLOSING_LAG_MS) },
  }
}

function endSystemScreen(state: LockState, answersEarly: boolean, now: Moment): LockState {
  const { systemScreen, away } = state
  if (answersEarly) {
    const lingering = { since: now, lastsMs: OPENING_LAG_MS, hasLeft: false, hasEnded: true }
    return { ...state, systemScreen: systemScreen?.hasLeft === false ? lingering : null }
  }
  if (!away) return { ...state, systemScreen: null }
  // The system's screen has closed, so a user who is not back in a moment has gone somewhere else.
  const { lastsMs } = timeAllowed(state, now, elapsed(away.since, now) + CLOSING_LAG_MS)
  return { ...state, systemScreen: null, away: { ...away, lastsMs: Math.min(away.lastsMs, lastsMs) } }
}

export function nextState(state: LockState, event: LockEvent, now: Moment): LockState {
  switch (event.type) {
    case 'policy':
      return withPolicy(state, event.policy)
    case 'activity':
      return withActivity(state, event.activity, now)
    case 'checkBegan':
      return { ...state, check: { hasLeft: false }, promptDue: false }
    case 'checkEnded':
      return endCheck(state, event.outcome, now)
    case 'systemScreenBegan':
      return { ...state, systemScreen: { since: now, lastsMs: SYSTEM_SCREEN_MS, hasLeft: false, hasEnded: false } }
    case 'systemScreenEnded':
      return endSystemScreen(state, event.answersEarly, now)
    case 'noticeRead':
      return { ...state, passcodeGone: false }
  }
}
