import type { Person } from '@/api/generated';
import type { MatchPlayer } from '@/sync';

export function toMatchPlayer({ id, displayName, photoUrl }: Person): MatchPlayer {
  return { userId: id, displayName, photoUrl };
}
