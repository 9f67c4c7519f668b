/** What the demo data lacks: a first win, a promotion, paired watches and blocked players. */
import * as api from '@/api/generated';

import { createClubOf, createPlayer, type Player } from '../support/players';
import { submitWin } from './results';

/** Three wins over new players raise a new player's rating by one tier. */
const OPPONENT_NAMES = ['Tom Hartley', 'Wilhelmina Vandenberghe-Okonjo', 'Chen Wei'];

async function createConfirmedWin(winner: Player, opponent: Player, clubId: string): Promise<string> {
  const { id, revision } = await submitWin(winner, opponent, { contextType: 'club', contextId: clubId });
  await api.confirmMatch({ client: opponent.client, path: { id }, body: { revision } });
  return id;
}

async function pairWatch({ client }: Player): Promise<void> {
  const { code, secret } = (await api.startWatchPairing({ client })).data;
  await api.approveWatchPairing({ client, body: { code } });
  await api.pollWatchPairing({ client, body: { secret } });
}

/** Returns the values of the `:name` parameters in the paths of the winner's screens. */
export async function createWinnerData(winner: Player): Promise<Record<string, string | undefined>> {
  const opponents = await Promise.all(OPPONENT_NAMES.map(createPlayer));
  const club = await createClubOf(winner, ...opponents);
  const matchIds: string[] = [];
  for (const opponent of opponents) {
    matchIds.push(await createConfirmedWin(winner, opponent, club.id));
    await api.blockPlayer({ client: winner.client, body: { userId: opponent.id } });
  }
  await pairWatch(winner);
  await pairWatch(winner);
  return { firstWin: matchIds[0], promotionMatch: matchIds.at(-1) };
}
