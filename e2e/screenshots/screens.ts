import type { AccountName } from './demoData';

export type ScreenCase = {
  path: string;
  /** The text to type before the taps, by field label. */
  inputs?: Record<string, string>;
  /** The accessible names of the controls to tap, in order. */
  taps?: (string | RegExp)[];
  /** Defaults to `organiser`. */
  account?: AccountName;
  /** How API requests fail once the screen opens. */
  fault?: 'pending' | 'serverError' | 'offline';
};

/** Consecutive cases of one path share the screen's state, so its untouched case comes first. */
export const SCREENS: Record<string, ScreenCase> = {
  'sign-in': { path: '/', account: 'signedOut' },
  'sign-in-error': { path: '/', account: 'signedOut', taps: ['Email me a code'] },
  'sign-in-code': {
    path: '/',
    account: 'signedOut',
    inputs: { 'Email address': 'robin@example.com' },
    taps: ['Email me a code'],
  },
  welcome: { path: '/', account: 'unnamed' },
  home: { path: '/' },
  'home-club-switcher': { path: '/', taps: [/Sports Hall|Racket Club|Tuesday Padel/] },
  notifications: { path: '/notifications' },
  'not-found': { path: '/nowhere' },

  history: { path: '/history' },
  'history-opponents': { path: '/history', taps: ['Opponent'] },
  'history-dates': { path: '/history', taps: ['Date'] },
  'match-new': { path: '/matches/new?rematchOf=:doublesMatch' },
  'match-new-players': { path: '/matches/new?sport=volleyball', taps: [/Add player to/] },
  'match-new-options': { path: '/matches/new?sport=tennis', taps: [/Scoring/] },
  'match-new-score': { path: '/matches/new?sport=tennis&opponentId=:player', taps: [/Enter the score/] },
  'match-live': { path: '/matches/:ownLiveMatch/score' },
  'match-live-menu': { path: '/matches/:ownLiveMatch/score', taps: ['More'] },
  'match-live-ending': { path: '/matches/:ownLiveMatch/score', taps: ['More', 'End match early'] },
  'match-follow': { path: '/matches/:clubLiveMatch/follow' },
  'match-summary': { path: '/matches/:confirmedMatch' },
  'match-summary-doubles': { path: '/matches/:doublesMatch', taps: [/game by game/] },
  'match-share': { path: '/matches/:confirmedMatch', taps: ['Share this result'] },
  'match-unconfirmed': { path: '/matches/:unconfirmedMatch' },
  'match-dispute': { path: '/matches/:unconfirmedMatch', taps: ['Dispute'] },
  'match-disputed': { path: '/matches/:disputedMatch' },
  'match-edit': { path: '/matches/:disputedMatch/edit' },

  'club-leaderboard': { path: '/clubs/:club' },
  'club-leaderboard-filter': { path: '/clubs/:club', taps: [/All time/] },
  'club-ladders': { path: '/clubs/:club?section=ladders' },
  'club-tournaments': { path: '/clubs/:club?section=tournaments' },
  'club-fixtures': { path: '/clubs/:club?section=fixtures' },
  'club-results': { path: '/clubs/:club?section=results' },
  'club-members': { path: '/clubs/:club?section=members' },
  'club-new': { path: '/clubs/new' },
  'club-join': { path: '/clubs/join' },
  'club-edit': { path: '/clubs/:club/edit' },
  'club-invite': { path: '/clubs/:club/invite' },
  'club-settings': { path: '/clubs/:club/settings' },
  'club-delete': { path: '/clubs/:club/settings', taps: [/Delete/] },
  'club-invitation': { path: '/join/:inviteCode', account: 'newcomer' },
  friends: { path: '/friends' },
  'friends-add': { path: '/friends/add' },
  'friends-link': { path: '/friends/add/:friendCode', account: 'newcomer' },

  ladder: { path: '/ladders/:ladder' },
  'ladder-player': { path: '/ladders/:ladder', taps: [/Oliver Bennett/] },
  'ladder-new': { path: '/ladders/new?groupId=:club' },
  'ladder-edit': { path: '/ladders/:ladder/edit' },
  'ladder-add': { path: '/ladders/:ladder/add' },
  challenges: { path: '/challenges' },
  'challenge-new': { path: '/challenges/new?toId=:player' },
  'challenge-pending': { path: '/challenges/:pendingChallenge' },
  'challenge-accepted': { path: '/challenges/:acceptedChallenge' },
  rivals: { path: '/challenges', taps: ['Rivals'] },
  rival: { path: '/rivals/:rival' },
  fixtures: { path: '/fixtures' },
  fixture: { path: '/fixtures/:fixture' },
  'fixture-new': { path: '/fixtures/new?groupId=:club' },
  'fixture-edit': { path: '/fixtures/:fixture/edit' },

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

  profile: { path: '/profile' },
  player: { path: '/players/:player' },
  'player-report': { path: '/report?userId=:rival&name=Tom%20Hartley' },
  achievements: { path: '/achievements' },
  streak: { path: '/streak' },
  membership: { path: '/membership' },
  settings: { path: '/settings' },
  'settings-profile': { path: '/settings', taps: [/Maya Okafor/] },
  'settings-notifications': { path: '/settings/notifications' },
  'settings-watch': { path: '/settings/watch' },
  'settings-blocked': { path: '/settings/blocked' },
  'settings-delete-account': { path: '/settings/delete-account' },

  'free-home': { path: '/', account: 'free' },
  'free-profile': { path: '/profile', account: 'free' },
  'free-rivals': { path: '/challenges', account: 'free', taps: ['Rivals'] },
  'free-membership': { path: '/membership', account: 'free' },
  'empty-home': { path: '/', account: 'newcomer' },
  'empty-history': { path: '/history', account: 'newcomer' },
  'empty-clubs': { path: '/clubs', account: 'newcomer' },
  'empty-challenges': { path: '/challenges', account: 'newcomer' },
  'empty-profile': { path: '/profile', account: 'newcomer' },
  'empty-fixtures': { path: '/fixtures', account: 'newcomer' },
  // Each path is one that the account has not loaded, so no cached data is shown.
  'state-loading': { path: '/notifications', account: 'free', fault: 'pending' },
  'state-error': { path: '/ladders/:ladder', account: 'free', fault: 'serverError' },
  'state-offline': { path: '/players/:rival', account: 'free', fault: 'offline' },
};
