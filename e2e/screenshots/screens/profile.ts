import type { ScreenTable } from './screenCase';

export const PROFILE_SCREENS: ScreenTable = {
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
  'free-profile': { path: '/profile', account: 'free' },
  'free-membership': { path: '/membership', account: 'free' },
  'empty-profile': { path: '/profile', account: 'newcomer' },
  'state-offline': { path: '/players/:rival', account: 'free', fault: 'offline' },
};
