import { randomUUID } from 'node:crypto';

import * as api from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

import type { Player } from '../support/players';

export const RULES = { sport: 'tennis', format: 'singles', options: getDefaultOptions('tennis') } as const;

type ResultContext = Pick<api.SyncMatch, 'contextType' | 'contextId'>;

/** Submits a typed 6–4, 6–4 win of `scorer`, which then awaits the confirmation of `opponent`. */
export async function submitWin(scorer: Player, opponent: Player, context: ResultContext) {
  const match: api.SyncMatch = {
    ...RULES,
    ...context,
    id: randomUUID(),
    sideA: [{ userId: scorer.id }],
    sideB: [{ userId: opponent.id }],
    status: 'awaitingConfirm',
    startedAt: new Date().toISOString(),
    sets: [0, 1].map((index) => ({ index, gamesA: 6, gamesB: 4, pointsA: 0, pointsB: 0, tiebreak: false })),
  };
  return (await api.syncMatch({ client: scorer.client, body: { match, events: [] } })).data;
}
