import { wallClockAt } from '@tendfold/core/time'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { useEntitlement } from './PlanProvider'

/** What the user's plan is called, and a sentence on where it stands. */
export function usePlanWords(): { name: string; standing: string } {
  const { entitlement, status } = useEntitlement()
  const phoneZone = usePhoneZone()
  if (!entitlement) return { name: t('plan.name.none'), standing: t('plan.standing.none') }
  if (status === 'lapsed') return { name: t('plan.name.lapsed'), standing: t('plan.standing.lapsed') }

  const { type, expiresAt, renews, inTrial } = entitlement
  const name = t(`plan.name.${inTrial ? 'trial' : type}`)
  if (expiresAt === null) return { name, standing: t('plan.standing.forGood') }
  const day = formatDay(wallClockAt(expiresAt, phoneZone).day)
  const renewal = inTrial ? 'firstCharge' : 'renews'
  return { name, standing: t(`plan.standing.${renews ? renewal : 'ends'}`, { day }) }
}
