export const home = {
  greeting: { morning: 'Morning, {{name}}', afternoon: 'Afternoon, {{name}}', evening: 'Evening, {{name}}' },
  scoreMatch: 'Score a match',
  recentResults: 'Latest results',
  empty: {
    title: 'No matches yet – score your first',
    message: 'Play a friend, a club mate or a guest. It works with no signal, too.',
    joinClub: 'Join your club',
  },
} as const;
