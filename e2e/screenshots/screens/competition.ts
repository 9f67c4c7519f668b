import type { ScreenTable } from './screenCase';

export const COMPETITION_SCREENS: ScreenTable = {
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
  'free-rivals': { path: '/challenges', account: 'free', taps: ['Rivals'] },
  'empty-challenges': { path: '/challenges', account: 'newcomer' },
  'empty-fixtures': { path: '/fixtures', account: 'newcomer' },
  'state-error': { path: '/ladders/:ladder', account: 'free', fault: 'serverError' },
};
