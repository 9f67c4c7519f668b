import type { ScreenTable } from './screenCase';

export const TOURNAMENT_SCREENS: ScreenTable = {
  'tournament-bracket': { path: '/tournaments/:knockout' },
  'tournament-schedule': { path: '/tournaments/:knockout', taps: ['Schedule'] },
  'tournament-entrants': { path: '/tournaments/:knockout', taps: ['Entrants'] },
  'tournament-standings': { path: '/tournaments/:roundRobin' },
  'tournament-fixture': { path: '/tournaments/:roundRobin', taps: ['Schedule', /Maya Okafor/] },
  'tournament-settle': { path: '/matches/:clubLiveMatch' },
  'tournament-correct': { path: '/matches/:tournamentMatch' },
  'tournament-correct-score': { path: '/matches/:tournamentMatch', taps: ['Correct score'] },
  'tournament-link': { path: '/tournaments/:knockout', taps: ['Public link'] },
  'tournament-open': { path: '/tournaments/:openTournament' },
  'tournament-preview': { path: '/tournaments/:openTournament/preview' },
  'tournament-champion': { path: '/tournaments/:completeTournament/champion' },
  'tournament-new': { path: '/tournaments/new?groupId=:club' },
  'tournament-edit': { path: '/tournaments/:openTournament/edit' },
};
