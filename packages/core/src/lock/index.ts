export { createAppLock, type AppLock } from './createAppLock'
export {
  showsLockScreen,
  isShut,
  LOCK_TIMEOUTS_SEC,
  type AppActivity,
  type CheckOutcome,
  type LockState,
} from './state'
