export const leaderboards = {
  periods: { allTime: 'All time', last30Days: '30 days', season: 'Season' },
  sorts: { rating: 'Rating', winRate: 'Win %', matchesPlayed: 'Played' },
  filter: { label: '{{period}} · {{sort}}', title: 'Leaderboard', period: 'Period', sort: 'Sort by' },
  memberOnly: {
    title: 'Advanced leaderboards',
    message: 'See who’s in form over 30 days or the season, and sort by win percentage or matches played.',
  },
  podiumLabel: '{{rank}}, {{name}}, {{value}}',
  provisionalRecord: '{{record}} · Provisional',
  unranked: { allTime: 'Unrated', last30Days: 'No rated match in 30 days', season: 'No rated match this season' },
  ownUnranked: 'Play a rated match to be ranked',
  emptyTitle: 'The podium is open',
  emptyMessage: 'The first rated match puts its players on the board.',
  score: 'Score a match',
  invite: 'Invite players',
  addFriend: 'Add a friend',
} as const;
