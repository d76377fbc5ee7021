import type { Permission } from '@tendfold/core/device'

interface SystemAnswer {
  status: string
  granted: boolean
  canAskAgain: boolean
}

/**
 * Android says "denied" before it has asked, so only `canAskAgain` tells. It also keeps `granted` for notifications
 * that were switched off afterwards, where asking shows nothing.
 */
export function toPermission({ status, granted, canAskAgain }: SystemAnswer): Permission {
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}
