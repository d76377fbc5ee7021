import { isShut, type AppLock, type LockState } from '@tendfold/core/lock'
import { createContext, use } from 'react'
import { useStore } from 'zustand'

export const LockContext = createContext<AppLock | null>(null)

export function useLock(): AppLock {
  const lock = use(LockContext)
  if (!lock) throw new Error('useLock needs the app around it')
  return lock
}

export function useLockState<Part>(select: (state: LockState) => Part): Part {
  return useStore(useLock().store, select)
}

export function useIsShut(): boolean {
  return useLockState(isShut)
}
