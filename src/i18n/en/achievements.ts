export const achievements = {
  title: 'Achievements',
  overline: 'Your trophy cabinet',
  summary: '{{count}} of {{total}} unlocked',
  unlocked: 'Unlocked',
  locked: 'Still to come',
  progress: '{{progress}} of {{target}}',
  unlockedTitle: '{{title}} unlocked',
  none: 'Play a match to unlock your first',
} as const;
