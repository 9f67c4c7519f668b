import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';
import { parseLog } from '@test/scoreNotation';
import { createInMemoryServer } from '@test/server';
import type { ScoreEvent } from '@/scoring';

/** `result` is the part of `server.addMatch`'s options that makes Maya the scorer, on side A against Tom. */
export function createOpponents() {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya Okafor' });
  const tom = server.addUser({ displayName: 'Tom Lindqvist' });
  const club = server.addClub({ members: [maya, tom] });
  return { server, maya, tom, club, result: { creator: maya, sideA: [maya], sideB: [tom] } };
}

export function buildEvents(log: string): ScoreEvent[] {
  const at = new Date().toISOString();
  return parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at }));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

export async function chooseMenuAction(name: string | RegExp) {
  await pressButton('Match options');
  await pressButton(name);
}
