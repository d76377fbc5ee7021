import { useServices } from './useServices'
import { useVaultState } from './useVault'

/** Asks whether a secret may be shown or leave the app: yes at once with the lock off, otherwise the device check. */
export function useSecretGate(): (reason: string) => Promise<boolean> {
  const { deviceCheck } = useServices()
  const isOn = useVaultState((state) => state.settings.lockEnabled)
  return async (reason) => !isOn || (await deviceCheck.verify(reason)) !== 'refused'
}
