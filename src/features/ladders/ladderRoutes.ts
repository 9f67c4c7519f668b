import { router } from 'expo-router';

import type { Ladder } from '@/api/generated';

export function openChallengeForm({ id, sport }: Ladder, toId: string): void {
  router.push({ pathname: '/challenges/new', params: { toId, sport, ladderId: id } });
}

export function openAddPlayers({ id }: Ladder): void {
  router.push(`/ladders/${id}/add`);
}
