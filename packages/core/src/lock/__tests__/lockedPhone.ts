import { createAppLock, type AppActivity, type CheckOutcome } from '..'

async function settle() {
  for (let turn = 0; turn < 12; turn++) await Promise.resolve()
}

/** A launch with the lock on. As on Android, the device check is itself a system screen. */
export async function launch(lockTimeoutSec: number, activity: AppActivity = 'active') {
  const clocks = { wall: 1_800_000_000_000, awake: 0 }
  const prompts: ((outcome: CheckOutcome | Promise<CheckOutcome>) => void)[] = []
  const lock = createAppLock({
    activity,
    now: () => ({ ...clocks }),
    verify: () => lock.withSystemScreen(() => new Promise((answer) => prompts.push(answer))),
    unlockReason: 'Unlock',
  })
  lock.setPolicy({ lockEnabled: true, lockTimeoutSec })
  await settle()
  return {
    lock,
    clocks,
    prompts,
    state: lock.store.getState,
    wait(milliseconds: number) {
      clocks.wall += milliseconds
      clocks.awake += milliseconds
    },
    async become(next: AppActivity) {
      lock.setActivity(next)
      await settle()
    },
    async answer(outcome: CheckOutcome | Promise<CheckOutcome>) {
      prompts.shift()?.(outcome)
      await settle()
    },
  }
}

export async function unlocked(lockTimeoutSec: number) {
  const phone = await launch(lockTimeoutSec)
  await phone.answer('passed')
  return phone
}
