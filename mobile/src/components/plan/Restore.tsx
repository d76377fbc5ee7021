import type { ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { Button, Callout } from '../ui'
import { useEntitlement } from './PlanProvider'
import { SetbackNotice } from './SetbackNotice'
import type { Checkout } from './useCheckout'

/** The Restore button with its answer or, in a build with no store, why there is none. */
export function Restore({ checkout }: { checkout: Checkout }): ReactElement {
  const { running, setbacks, restore } = checkout
  const outdated = useEntitlement().status === 'active' && setbacks.restore === 'nothingToRestore'
  if (!useServices().billing) return <Callout icon="info" message={t('plan.unavailable')} />
  return (
    <>
      {!outdated && <SetbackNotice setback={setbacks.restore} />}
      <Button
        look="plain"
        label={t('plan.restore')}
        busy={running === 'restore'}
        disabled={!!running}
        onPress={restore}
      />
    </>
  )
}
