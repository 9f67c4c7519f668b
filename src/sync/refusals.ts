import type { MatchPlayer, MatchSetup, SyncIssue } from './types';

export type Refusal = Extract<SyncIssue, { kind: 'refused' }>;

/** The players that the match must keep as guests for the server to accept it. */
export function findUnavailablePlayers(match: MatchSetup, { code, fields }: Refusal): MatchPlayer[] {
  if (code !== 'player_unavailable') return [];
  return (['sideA', 'sideB'] as const).flatMap((side) =>
    match[side].filter((_player, index) => `match.${side}.${index}.userId` in fields),
  );
}

/** True if the server would accept the match without its fixture, challenge or club. */
export function isContextRefusal({ code }: Refusal): boolean {
  return code === 'context_unavailable' || code === 'context_has_result';
}
