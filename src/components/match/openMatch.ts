import { router } from 'expo-router';

import { isBlocked, type MatchView } from '@/sync';

/** Opens Live scoring for the scorer of a running match, the live score for anyone else, and otherwise the summary. */
export function openMatch(match: MatchView, userId: string): void {
  const isRunning = match.status === 'live' || match.status === 'paused';
  if (!isRunning || isBlocked(match)) router.push(`/matches/${match.id}`);
  else router.push(match.createdBy === userId ? `/matches/${match.id}/score` : `/matches/${match.id}/follow`);
}
