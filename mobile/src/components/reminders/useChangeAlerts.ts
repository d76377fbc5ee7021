import type { Permission } from '@tendfold/core/device'
import { useEffect, useState } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSession, useVaultState } from '../../hooks/useVault'

interface ChangeAlerts {
  /** False too while the phone does not allow notifications, so that nobody waits for one that cannot come. */
  isOn: boolean
  /** The user has not turned them off, and the phone has never asked about notifications. */
  needsAsking: boolean
  setOn(on: boolean): Promise<void>
}

export function useChangeAlerts(): ChangeAlerts {
  const { notifier, lifecycle, outside } = useServices()
  const { vault, calendar } = useSession()
  const isWanted = useVaultState((state) => state.settings.changeAlerts)
  const [permission, setPermission] = useState<Permission>('granted')

  useEffect(() => {
    const read = (): void => void notifier.permission().then(setPermission, () => undefined)
    read()
    return lifecycle.onChange(read)
  }, [notifier, lifecycle])

  async function setOn(changeAlerts: boolean): Promise<void> {
    await vault.updateSettings({ changeAlerts })
    if (!changeAlerts || permission === 'granted') return
    if (permission === 'denied') return outside.openSettings()
    setPermission(await notifier.requestPermission())
    await calendar.reconcile()
  }

  return { isOn: isWanted && permission === 'granted', needsAsking: isWanted && permission === 'undetermined', setOn }
}
