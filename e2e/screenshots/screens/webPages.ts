import type { ScreenTable } from './screenCase';

const EMAIL_INPUT = { 'email address': 'robin@example.com' };

export const WEB_PAGE_SCREENS: ScreenTable = {
  'web-knockout': { path: '/t/:knockoutToken', isWebPage: true },
  'web-large-knockout': { path: '/t/:largeKnockoutToken', isWebPage: true },
  'web-doubles': { path: '/t/:doublesKnockoutToken', isWebPage: true, account: 'founder' },
  'web-round-robin': { path: '/t/:roundRobinToken', isWebPage: true, account: 'founder' },
  'web-link-off': { path: '/t/revoked', isWebPage: true },
  'web-invite': { path: '/join/:inviteCode', isWebPage: true },
  'web-challenge': { path: '/challenge/:sentChallenge', isWebPage: true },
  'web-inbox': { path: '/inbox', isWebPage: true },
  'web-privacy': { path: '/privacy', isWebPage: true },
  'web-terms': { path: '/terms', isWebPage: true },
  'web-support': { path: '/support', isWebPage: true },
  'web-deletion': { path: '/delete-account', isWebPage: true },
  'web-deletion-code': { path: '/delete-account', isWebPage: true, inputs: EMAIL_INPUT, taps: ['Email me a code'] },
};
