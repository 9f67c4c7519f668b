export const matches = {
  statuses: {
    draft: 'Scheduled',
    live: 'In progress',
    paused: 'Paused',
    awaitingConfirm: 'Unconfirmed',
    confirmed: 'Confirmed',
    disputed: 'Disputed',
    abandoned: 'Abandoned',
    voided: 'Voided',
    unsynced: 'Not synced',
    blocked: 'Needs attention',
  },
  outcomes: { won: 'Won', lost: 'Lost' },
  against: 'v {{name}}',
  between: '{{sideA}} v {{sideB}}',
} as const;
