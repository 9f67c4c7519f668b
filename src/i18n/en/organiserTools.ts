export const organiserTools = {
  title: 'Organiser’s tools',
  lastAction: {
    settled: 'Settled by {{name}} on {{date}}.',
    corrected: 'Corrected by {{name}} on {{date}}.',
    voided: 'Voided by {{name}} on {{date}}. It doesn’t count.',
  },
  formerOrganiser: 'an organiser',
  settleMessage: 'The result that you settle counts at once.',
  settleOwnMessage: 'As the only organiser you can settle your own match. It counts at once, but is unrated.',
  correctMessage: 'Ratings and stats follow your change, and the players are told.',
  ladderMessage: 'The ladder won’t move. Reorder it yourself if it should.',
  confirm: 'Confirm as is',
  confirmTitle: 'Confirm this result?',
  enter: 'Enter score',
  correct: 'Correct score',
  void: 'Void result',
  voidConfirm: 'Void',
  voidTitle: 'Void this result?',
  voidMessage:
    'It will stop counting and its rating changes will be reversed. The players are told. This can’t be undone.',
} as const;
