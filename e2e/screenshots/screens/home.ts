import type { ScreenTable } from './screenCase';

export const HOME_SCREENS: ScreenTable = {
  'sign-in': { path: '/', account: 'signedOut' },
  'sign-in-error': { path: '/', account: 'signedOut', taps: ['Email me a code'] },
  'sign-in-code': {
    path: '/',
    account: 'signedOut',
    inputs: { 'Email address': 'robin@example.com' },
    taps: ['Email me a code'],
  },
  'sign-in-wrong-code': { path: '/', account: 'signedOut', inputs: { 'Six-digit code': '000000' } },
  welcome: { path: '/', account: 'unnamed' },
  'welcome-error': { path: '/', account: 'unnamed', taps: ['Continue'] },
  home: { path: '/' },
  'home-club-switcher': { path: '/', taps: [/Sports Hall|Racket Club|Tuesday Padel/] },
  notifications: { path: '/notifications' },
  'not-found': { path: '/nowhere' },
  'free-home': { path: '/', account: 'free' },
  'empty-home': { path: '/', account: 'newcomer' },
  'empty-notifications': { path: '/notifications', account: 'newcomer' },
  'notifications-loading': { path: '/notifications', account: 'free', fault: 'pending' },
};
