import type { Permission } from '@tendfold/core/device'

interface SystemAnswer {
  status: string
  granted: boolean
  canAskAgain: boolean
}

/**
 * Android's `status` is "denied" even before the user was asked, so `canAskAgain` tells the two apart. If the user
 * allowed notifications and later switched them off, `granted` stays true and asking shows nothing: that is denied.
 */
export function toPermission({ status, granted, canAskAgain }: SystemAnswer): Permission {
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}
