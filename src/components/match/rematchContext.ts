import type { MatchContext, MatchSetup } from '@/sync';

/** A fixture, challenge or tournament slot takes one result, so only a club or group carries over to a rematch. */
export function getRematchContext({ context }: MatchSetup): MatchContext | null {
  return context?.type === 'club' || context?.type === 'group' ? context : null;
}
