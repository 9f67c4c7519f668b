export const newMatch = {
  title: 'New match',
  start: 'Start scoring',
  enterScore: 'Already played? Enter the score',
  incompleteSides: {
    singles: 'Add a player to each side.',
    doubles: 'Add two players to each side.',
    team: 'Add a player or a team name to each side.',
  },
  firstServer: { title: 'First to serve', toss: 'Toss a coin', tossResult: '{{name}} won the toss' },
  context: {
    title: 'Counts for',
    none: 'Just us',
    clubDescription: 'Members can see the score',
    noneDescription: 'Not listed in any club or group',
  },
  rated: { title: 'Rated match', on: 'The result moves ratings', off: 'Friendly: ratings stay put' },
} as const;
