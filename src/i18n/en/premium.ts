export const premium = {
  title: 'Sunny Route Premium',
  /** A date-fns pattern. */
  dateFormat: 'd MMMM yyyy',
  summary: {
    none: 'More plants, themes and pets',
    trial: 'Your free trial is running',
    active: 'Active. Thank you!',
    grace: 'There’s a problem with your payment',
    expired: 'Ended. Come back any time',
    unverified: 'Waiting for the store to confirm',
  },
  heading: {
    offer: {
      title: 'Grow a rarer island',
      body: 'Routes, walks and your fox stay free.',
    },
    purchased: {
      title: 'Welcome to Premium',
      body: 'Every plant, theme and pet is unlocked.',
    },
    subscribed: {
      title: 'You have Premium',
      body: 'Thank you for helping the island grow.',
    },
  },
  benefits: {
    plants: {
      title: '{{count}} premium plants',
      body: 'To buy with your rays',
    },
    themes: { title: '{{count}} themes', body: 'Blossom, Autumn and Aurora' },
    pets: { title: '{{count}} more pets', body: 'A cat and a rabbit' },
  },
  plans: 'Plans',
  plan: { monthly: 'Monthly', yearly: 'Yearly' },
  period: { monthly: 'a month', yearly: 'a year' },
  trialDays_one: '{{count}} day free',
  trialDays_other: '{{count}} days free',
  loadingPlans: 'Loading plans…',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  purchasing: 'Waiting for the store…',
  continue: 'Continue',
  terms: {
    trial: '{{trial}}, then {{price}} {{period}} unless you cancel.',
    paid: '{{price}} {{period}}, starting today, until you cancel.',
  },
  howToCancel:
    'Cancel any time under Subscriptions in your App Store or Google Play account.',
  trialCancellation:
    'Cancel a day or more before the trial ends and you pay nothing.',
  purchase: {
    cancelled: {
      title: 'Purchase cancelled',
      body: 'You haven’t been charged.',
    },
    refused: {
      title: 'The store refused the payment',
      body: 'Check your payment method and try again.',
    },
    failed: {
      title: 'The store didn’t answer',
      body: 'Try again. If you were charged, use Restore purchases.',
    },
  },
  storeError: {
    unreachable: {
      title: 'We can’t reach the store',
      body: 'Check your connection and try again.',
    },
    notConfigured: {
      title: 'The store is unavailable',
      body: 'Premium can’t be bought in this version. Everything else works as usual.',
    },
  },
  status: {
    trial: {
      title: 'Free trial until {{date}}',
      body: 'Your paid {{plan}} starts then, unless you cancel.',
    },
    active: {
      title: 'Paid until {{date}}',
      body: 'Your {{plan}} renews then, unless you cancel.',
    },
    openEnded: {
      title: 'Your subscription is active',
      body: 'It renews until you cancel.',
    },
    grace: {
      title: 'Your last payment didn’t go through',
      body: 'You keep Premium while the store tries again. Please update your payment method there.',
    },
    expired: {
      title: 'Your Premium has ended',
      body: 'Your plants stay. Your theme and pet return when you subscribe again.',
    },
    unverified: {
      title: 'We couldn’t confirm your subscription',
      body: 'Premium returns once the store confirms it. Go online, or use Restore purchases.',
    },
  },
  planName: { monthly: 'monthly plan', yearly: 'yearly plan', unknown: 'plan' },
  restore: {
    title: 'Restore purchases',
    description: 'Already subscribed on this store account?',
    pending: 'Asking the store…',
    restored: 'Premium is restored.',
    nothingToRestore: 'This store account has no subscription to restore.',
    failed: 'We couldn’t reach the store. Tap to try again.',
  },
} as const;
