export const sync = {
  offline: 'You’re offline. Scoring still works.',
  offlineWithQueue: 'Offline. Scores are saved here.',
  serverTrouble: 'We can’t sync right now. Scores are saved here.',
  writeFailed: 'This phone couldn’t save. Free up storage.',
  unreadable: 'A saved match can’t be opened. It’s still on this phone, so try updating the app.',
  blocked: 'A match couldn’t be synced.',
  logReplaced: 'Your other device was further on, so its score is being used.',
  retry: 'Retry',
  review: 'Review',
  dismiss: 'OK',
} as const;
