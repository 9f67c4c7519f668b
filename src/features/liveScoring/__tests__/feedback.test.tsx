import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import type { Sport } from '@/scoring';

import { openLiveMatch, pressControl } from './helpers';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each<[Sport, string, string]>([
  ['tennis', 'serve:B', 'love, 15'],
  ['tennis', 'B', '15 all'],
  ['tennis', 'BBBAA', 'Deuce'],
  ['tennis', 'serve:B AB*3', 'Advantage Maya. Break point'],
  ['tennis', 'AAA', 'Game, Maya. Maya 1, Tom 0. Change ends. Tom to serve'],
  ['tennis', 'A*23', 'Set, Maya. Maya 1, Tom 0. Maya to serve'],
  ['tennis', 'A*47', 'Match, Maya'],
  ['squash', 'A*9 B', '10, 1. Game point'],
  ['pickleball', 'AB', '1, 0'],
])('in %s after "%s", a point to Maya is announced to a screen reader as "%s"', async (sport, log, expected) => {
  await openLiveMatch({ sport, log });

  await pressControl('Point to Maya');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([[expected]]);
});

test('the score is spoken only after the toggle is turned on', async () => {
  await openLiveMatch();
  await pressControl('Point to Maya');

  await pressControl('Turn spoken score on');
  await pressControl('Point to Maya');

  expect(jest.mocked(Speech.speak).mock.calls).toEqual([['30, love', { language: 'en-GB' }]]);
});

test('a point plays an impact, and a game the stronger success pattern', async () => {
  await openLiveMatch({ log: 'AA' });

  await pressControl('Point to Maya');
  await pressControl('Point to Maya');

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});
