import type { ScreenCase, ScreenTable } from './screenCase';

function buildPurchaseCase(purchase: ScreenCase['purchase']): ScreenCase {
  return { path: '/membership', account: 'scorer', purchase, taps: [/^Join for/] };
}

export const PROFILE_SCREENS: ScreenTable = {
  profile: { path: '/profile' },
  player: { path: '/players/:player' },
  'player-report': { path: '/report?userId=:rival&name=Tom%20Hartley' },
  'player-report-error': { path: '/report?userId=:rival&name=Tom%20Hartley', taps: [/^Send/] },
  achievements: { path: '/achievements' },
  streak: { path: '/streak' },
  membership: { path: '/membership' },
  settings: { path: '/settings' },
  'settings-profile': { path: '/settings', taps: [/Maya Okafor/] },
  'settings-notifications': { path: '/settings/notifications' },
  'settings-email': { path: '/settings/notifications', account: 'newcomer', taps: [/^Email/] },
  'settings-watch': { path: '/settings/watch' },
  'settings-watch-error': { path: '/settings/watch', taps: ['Pair watch'] },
  'settings-watch-list': { path: '/settings/watch', account: 'winner' },
  'settings-watch-unpair': { path: '/settings/watch', account: 'winner', taps: ['Unpair'] },
  'settings-blocked': { path: '/settings/blocked' },
  'settings-blocked-list': { path: '/settings/blocked', account: 'winner' },
  'settings-delete-account': { path: '/settings/delete-account' },
  'settings-delete-confirm': { path: '/settings/delete-account', taps: ['Delete my account'] },
  'free-profile': { path: '/profile', account: 'free' },
  'free-membership': { path: '/membership', account: 'free' },
  'free-membership-restore': { path: '/membership', account: 'free', taps: ['Restore purchase'] },
  'purchase-cancelled': buildPurchaseCase('cancelled'),
  'purchase-pending': buildPurchaseCase('pending'),
  'purchase-error': buildPurchaseCase('error'),
  'purchase-queued': buildPurchaseCase('queued'),
  'free-streak': { path: '/streak', account: 'free' },
  'free-settings': { path: '/settings', account: 'free' },
  'empty-streak': { path: '/streak', account: 'newcomer' },
  'empty-achievements': { path: '/achievements', account: 'newcomer' },
  'empty-profile': { path: '/profile', account: 'newcomer' },
  'achievements-error': { path: '/achievements', account: 'free', fault: 'serverError' },
  'player-offline': { path: '/players/:rival', account: 'free', fault: 'offline' },
};
