import '@/i18n';

import { parseLog } from '@test/scoreNotation';
import { createInMemoryServer } from '@test/server';
import type { MatchOptions } from '@test/server/matches';
import { toMatchView } from '@/sync';

import { formatMatchCaption } from '../matchCaptions';

function buildMatchView(log: string, options: Partial<MatchOptions>) {
  const server = createInMemoryServer();
  const creator = server.addUser();
  const at = new Date().toISOString();
  const events = parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone' as const, at }));
  const match = server.getMatch(server.addMatch({ creator, sideA: [creator], sideB: ['Tom'], events, ...options }));
  if (!match) throw new Error('addMatch stored no match');
  return toMatchView(match);
}

test.each<[string, string, Partial<MatchOptions>]>([
  ['Tennis · Set 2 · 30–15', 'A*24 ABA', { status: 'live' }],
  ['Squash · Game 2', 'A*12', { status: 'paused', sport: 'squash' }],
  ['Tennis · Today', 'A*48', { status: 'confirmed' }],
  ['Tennis · Today · Retired', 'A*30', { endReason: 'retired' }],
])('formatMatchCaption returns "%s"', (expected, log, options) => {
  expect(formatMatchCaption(buildMatchView(log, options))).toBe(expected);
});
