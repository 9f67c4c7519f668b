import type { RatedPerson } from '@/api/generated';
import type { MatchPlayer } from '@/sync';

export function toMatchPlayer({ id, displayName, photoUrl }: Omit<RatedPerson, 'ratings'>): MatchPlayer {
  return { userId: id, displayName, photoUrl };
}
