import { DAILY_REQUESTS } from '@investor-network/contract/assistant';

const HOW_TO_CANCEL =
  'Cancel at least 24 hours before a renewal, in your App Store or Google Play subscriptions. Premium then lasts to the end of the period you paid for.';

export const billing = {
  unavailable: 'Purchases are not available in this version of the app.',
  noPrice: 'The store did not give a price.',
  sendAgain: 'Confirm my payment',
  sentLater: 'Your earlier payment went through',
  outcome: {
    granted: 'Payment received.',
    credit: 'Payment received. It is kept as a credit for your next listing.',
    pending: 'Payment pending. It takes effect as soon as the store clears it, even with the app closed.',
    awaitingApproval: 'The purchase is waiting for approval. It takes effect as soon as it is approved.',
    unsent:
      'We could not confirm your payment yet. It is saved on this device, and you will not be charged again.',
    cancelled: 'Purchase cancelled. You were not charged.',
    refunded: 'The store refunded this payment.',
    fellThrough: 'The pending payment did not clear. You were not charged.',
    failed: 'The payment did not go through. The store says: {{message}}',
  },
  listing: {
    days: '{{count}} days',
    nothingToPay: 'Nothing to pay',
    until: 'Until {{end}}',
    startsWhenPaid: 'Starts when the payment clears',
    reminders: 'We remind you 7 days and 1 day before it ends',
    oneTime: 'One payment, with no renewal or later charge',
    new: {
      title: 'Publish another project',
      point: 'You can edit it at any time',
      pay: 'Pay {{price}} and publish',
      useCredit: 'Publish with my credit',
      leave: 'Keep as draft',
      unavailable: 'Purchases are not available in this version of the app. Your draft is kept.',
    },
    relist: {
      title: 'Re-list this project',
      point: 'It keeps its link, saves and chats',
      pay: 'Pay {{price}} and re-list',
      useCredit: 'Re-list with my credit',
      leave: 'Not now',
      unavailable: 'Purchases are not available in this version of the app. Your project is kept.',
    },
  },
  premium: {
    title: 'Premium',
    go: 'Go premium',
    pitch: 'Read without ads, and ask the assistant more',
    have: 'You have Premium',
    activeUntil: 'Active until {{day}}',
    noAds: 'No ads in your feed',
    assistant: `${DAILY_REQUESTS.premium} assistant requests a day, up from ${DAILY_REQUESTS.free}`,
    noListings: 'Project listings are not included. They are bought one at a time',
    plan: 'Plan',
    manage:
      'It renews unless you cancel. To cancel or change plan, open your subscriptions in the App Store or Google Play.',
    premium_monthly: {
      name: 'Monthly',
      price: '{{price}} a month',
      pay: 'Subscribe for {{price}} a month',
      terms: `Renews automatically at {{price}} every month until you cancel. ${HOW_TO_CANCEL}`,
    },
    premium_yearly: {
      name: 'Yearly',
      price: '{{price}} a year',
      pay: 'Subscribe for {{price}} a year',
      terms: `Renews automatically at {{price}} every year until you cancel. ${HOW_TO_CANCEL}`,
    },
  },
  settings: { title: 'Membership', free: 'You are on the free plan' },
  restore: {
    action: 'Restore purchases',
    busy: 'Restoring…',
    done: 'Purchases restored',
    nothing: 'There is nothing to restore',
    alreadyActive: 'Your Premium is already active on this account',
    later: 'We could not confirm your purchases yet. They are saved, and we will try again.',
  },
  test: {
    title: 'Test store',
    hint: 'Nothing is charged',
    next: 'The next purchase',
    behaviour: { succeed: 'Succeed', fail: 'Fail', cancel: 'Cancel', pend: 'Stay pending' },
    settle: {
      paid: 'Clear the payment',
      cancelled: 'Decline it',
      lapsed: 'Let it lapse',
      refunded: 'Refund it',
    },
  },
} as const;
