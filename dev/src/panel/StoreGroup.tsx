import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { planControls, type GivenPlan } from '../controls/plan'
import { storeCustomer, storeLinkState, type StoreLink } from '../standIns/billing'
import type { StoreCustomer } from '../standIns/localBilling'
import { Choice } from './Choice'
import { Group } from './Group'

const LINKS: Record<StoreLink, string> = {
  working: 'Answers',
  stalled: 'Keeps you waiting',
  down: 'Cannot be reached',
  absent: 'None, after a reload',
}

const ANSWERS: Record<StoreCustomer['purchaseAnswer'], string> = {
  bought: 'Goes through',
  cancelled: 'Is cancelled',
  declined: 'Is declined',
  pending: 'Needs approval',
}

const PLANS: Record<GivenPlan, string> = {
  annual: 'Annual',
  ending: 'Annual, not renewing',
  lifetime: 'Lifetime',
  family: 'Family Sharing',
  elsewhere: 'One to restore',
  lapsed: 'Lapsed',
  none: 'None',
}

export function StoreGroup(): ReactElement {
  const { link } = useStore(storeLinkState)
  const { purchaseAnswer, trialUsed, awaitingApproval } = useStore(storeCustomer)
  const [plan, setPlan] = useState<GivenPlan>('annual')

  return (
    <Group title="Store">
      <Choice label="The store" options={LINKS} value={link} onChange={planControls.setStoreLink} />
      <Choice label="A purchase" options={ANSWERS} value={purchaseAnswer} onChange={planControls.setPurchaseAnswer} />
      <label>
        Free week already used
        <input
          type="checkbox"
          checked={trialUsed}
          onChange={({ target }) => planControls.setTrialUsed(target.checked)}
        />
      </label>
      <Choice<GivenPlan> label="Plan to give" options={PLANS} value={plan} onChange={setPlan} />
      <div className="panel-row">
        <button onClick={() => planControls.givePlan(plan)}>Give this plan</button>
        <button disabled={!awaitingApproval} onClick={planControls.approvePurchase}>
          Approve the purchase
        </button>
      </div>
    </Group>
  )
}
