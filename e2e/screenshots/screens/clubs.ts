import type { ScreenTable } from './screenCase';

export const CLUB_SCREENS: ScreenTable = {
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
  'empty-clubs': { path: '/clubs', account: 'newcomer' },
};
