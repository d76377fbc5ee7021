import { isTimeZone } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { useNow } from '../../hooks/useNow'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import type { Viewpoint } from './when'

export function useViewpoint({ displayName, timeZone }: Relative): Viewpoint {
  const now = useNow()
  const phoneZone = usePhoneZone()
  return { now, relativeName: displayName, relativeZone: isTimeZone(timeZone) ? timeZone : phoneZone, phoneZone }
}
