import { useLock } from './useLock'

/** Asks whether a secret may be shown or leave the app: yes at once with the lock off, otherwise the device check. */
export function useSecretGate(): (reason: string) => Promise<boolean> {
  return useLock().admit
}
