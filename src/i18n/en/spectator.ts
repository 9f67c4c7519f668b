export const spectator = {
  title: 'Live score',
  liveNow: 'Live now',
  leave: 'Stop following',
  status: { live: 'Live', paused: 'Paused', reconnecting: 'Reconnecting' },
  call: { waiting: 'Waiting for the first point', paused: 'Play is paused' },
  recentPoints: 'Last {{total}} points: {{nameA}} {{countA}}, {{nameB}} {{countB}}',
  noWinner: 'No result',
  outcomes: {
    unsubmitted: 'The scorer is checking the score.',
    awaitingConfirm: 'Waiting for the result to be confirmed.',
    confirmed: 'The result is confirmed.',
    disputed: 'The result is disputed.',
    abandoned: 'The match ended without a winner.',
  },
  openSummary: 'See match summary',
  gone: { title: 'This match isn’t available', message: 'It was deleted, or it belongs to a club that you’re not in.' },
} as const;
