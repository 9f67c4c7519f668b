import { usePeople } from '@/session/usePeople';
import type { MatchPlayer } from '@/sync';

import { isFormerPlayer } from '../match/matchSides';

/**
 * Returns a function that tells whether a player of an earlier match can be named in a new one. Until the people list
 * has loaded, every registered player can, and the server checks them on sync.
 */
export function usePlayerAvailability(): (player: MatchPlayer) => boolean {
  const { data: people } = usePeople();
  const availableIds = people && new Set(people.map(({ id }) => id));

  return (player) => (player.userId === null ? !isFormerPlayer(player) : (availableIds?.has(player.userId) ?? true));
}
