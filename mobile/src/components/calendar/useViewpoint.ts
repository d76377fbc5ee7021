import { isTimeZone } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { useMemo } from 'react'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import type { Viewpoint } from './when'

export function useViewpoint({ displayName, timeZone }: Relative): Viewpoint {
  const now = useNow()
  const phoneZone = useServices().clock.timeZone()
  return useMemo(
    () => ({ now, relativeName: displayName, relativeZone: isTimeZone(timeZone) ? timeZone : phoneZone, phoneZone }),
    [now, displayName, timeZone, phoneZone]
  )
}
