export const membership = {
  title: 'Membership',
  overline: 'Rallybook membership',
  badge: 'Active',
  status: {
    free: { title: 'Know your game', message: 'Scoring and ratings are free, for good. Members see more.' },
    renewing: { title: 'You’re a member', message: 'Your membership renews on {{date}}.' },
    ending: { title: 'You’re a member', message: 'Your membership runs until {{date}}.' },
    lapsed: {
      title: 'Your membership has ended',
      message: 'It ended on {{date}}. Your rivals and rating history are kept for when you rejoin.',
    },
  },
  extras: {
    ratings: { title: 'Full ratings', description: 'Exact rating, history and win chances' },
    rivalries: { title: 'Rivalries', description: 'Head-to-head records with your rivals' },
    leaderboards: { title: 'Advanced leaderboards', description: 'By period, win rate or matches played' },
    freezes: { title: 'Streak freezes', description: 'Two a month, to cover a week you miss' },
  },
  plans: 'Plans',
  periods: {
    month: { name: 'Monthly', billing: 'Billed every month', join: 'Join for {{price}} a month' },
    year: { name: 'Yearly', billing: 'Billed every year', join: 'Join for {{price}} a year' },
  },
  renewalTerms: 'Charged to your app store account. Renews automatically until you cancel it there.',
  unavailable: {
    title: 'Purchases are unavailable',
    message: 'You can’t buy a membership in this version of Rallybook.',
  },
  outcomes: {
    joined: 'Welcome! Your extras are unlocked.',
    restored: 'Your membership is restored.',
    queued: 'Your purchase is saved. We’ll keep trying to activate it, so there’s no need to pay again.',
    pending: 'Your payment is waiting for approval. Your membership starts once it goes through.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    error: 'The store couldn’t complete your purchase. Please try again.',
    nothingToRestore: 'There’s no membership on this store account.',
  },
  restore: 'Restore purchase',
  manage: 'Manage subscription',
} as const;
