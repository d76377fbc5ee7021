export const plan = {
  title: 'Sharing plan',
  manage: 'Manage plan',
  headline: 'Share the care',
  adds: 'A plan lets you invite others to view or edit the sections you choose. The people you invite pay nothing.',
  choose: 'Choose a plan',
  seePlans: 'See the plans',
  restore: 'Restore purchases',
  trialBadge: 'First week free',
  throughFamily: 'Through Family Sharing',
  howToCancel: 'To cancel, open Subscriptions in your phone’s app store. Deleting Tendfold does not cancel the plan.',
  loadingPrices: 'Asking the store for prices…',
  noPrices: 'The store’s prices could not be loaded. Check your connection, then try again.',
  unavailable:
    'Purchases are not available in this build. You can still accept invitations and use everything that is free.',
  name: {
    annual: 'Annual plan',
    lifetime: 'Lifetime plan',
    trial: 'Free trial week',
    none: 'No plan',
    lapsed: 'Your plan has ended',
  },
  standing: {
    none: 'Everything is free except inviting others.',
    lapsed: 'What you already share stays shared. Only new invitations need a plan.',
    forGood: 'There is nothing to renew.',
    renews: 'Renews on {{day}}.',
    firstCharge: 'The paid annual plan starts on {{day}}.',
    ends: 'Ends on {{day}}, and will not renew.',
  },
  price: { annual: '{{price}} a year', lifetime: '{{price}} once' },
  terms: {
    trial:
      'Free for one week, then {{price}} a year. It renews until you cancel in your phone’s app store. To pay nothing, cancel at least a day before the week ends.',
    annual: '{{price}} now. It renews every year until you cancel in your phone’s app store.',
    lifetime: 'One payment of {{price}}. Nothing renews.',
  },
  buy: { trial: 'Buy with a free week', annual: 'Buy the annual plan', lifetime: 'Buy the lifetime plan' },
  goodToKnow: 'Good to know',
  facts: {
    free: { title: 'Everything else is free', text: 'Every relative, all six sections, reminders and files.' },
    family: { title: 'One plan is enough', text: 'It covers everyone you invite, and works with Family Sharing.' },
    lapse: { title: 'Nothing is lost if it ends', text: 'What you share stays shared. Only new invitations stop.' },
  },
  outcome: {
    bought: 'Thank you. Your plan is active.',
    restored: 'Your plan was restored.',
    cancelled: 'The purchase was cancelled. Nothing has changed.',
    pending:
      'The purchase is waiting for approval. Your plan starts once it is approved, and you do not need to wait here.',
    buyFailed:
      'The purchase did not go through. Nothing has changed. Check your connection and payment method, then try again.',
    nothingToRestore:
      'The store found no active plan. Check that this phone is signed in to the store account that bought it.',
    restoreFailed: 'The store could not be reached. Nothing has changed. Check your connection, then try again.',
  },
} as const
