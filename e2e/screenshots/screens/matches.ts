import type { ScreenTable } from './screenCase';

export const MATCH_SCREENS: ScreenTable = {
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
  'empty-history': { path: '/history', account: 'newcomer' },
};
