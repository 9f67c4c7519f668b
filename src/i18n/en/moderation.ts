export const moderation = {
  report: {
    title: 'Report',
    heading: 'What’s wrong?',
    privacy: 'Your report about {{name}} goes only to the Rallybook team. No one else sees who sent it.',
    reasons: {
      harassment: 'Harassment',
      offensiveContent: 'Offensive content',
      falseResults: 'False results',
      spam: 'Spam',
      other: 'Something else',
    },
    reasonMissing: 'Choose a reason.',
    details: 'What happened? (optional)',
    send: 'Send report',
    sent: 'Thanks. We’ll look into it.',
  },
  blocked: {
    title: 'Blocked players',
    emptyTitle: 'No one is blocked',
    emptyMessage: 'Block someone from their profile to stop their challenges, requests and new matches.',
    unblock: 'Unblock',
    unblockLabel: 'Unblock {{name}}',
  },
} as const;
