import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { parseLog } from '@test/scoreNotation';
import type { ScoreEvent } from '@/scoring';

/** `result` is the part of `server.addMatch`'s options that makes Maya the scorer, on side A against Tom. */
export function createOpponents() {
  const { server, maya, tom, club } = createClubMates();
  return { server, maya, tom, club, result: { creator: maya, sideA: [maya], sideB: [tom] } };
}

export function buildEvents(log: string): ScoreEvent[] {
  const at = new Date().toISOString();
  return parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at }));
}

export async function chooseMenuAction(name: string | RegExp) {
  await pressButton('Match options');
  await pressButton(name);
}
