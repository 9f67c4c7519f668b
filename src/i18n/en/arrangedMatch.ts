export const arrangedMatch = {
  start: 'Start scoring',
  continue: 'Continue scoring',
  seeResult: 'See result',
  enterScore: 'Already played? Enter the score',
  details: 'Details: {{title}}',
  scoring: 'Scoring',
  date: 'Date',
  time: 'Time',
  timePassed: 'That time has passed. Pick a later one.',
} as const;
