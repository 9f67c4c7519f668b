import { getPlayerKey } from '@/components/players/playerSearch';
import { changeFormat } from '@/components/players/sideSizes';
import { type BySide, getDefaultOptions, type MatchConfig, type Side, type Sport, SPORT_FORMATS } from '@/scoring';
import type { MatchContext, MatchPlayer, MatchSetup } from '@/sync';

export type MatchDraft = MatchConfig & {
  sides: BySide<MatchPlayer[]>;
  firstServer: Side;
  rated: boolean;
  context: MatchContext | null;
};

/** Takes the format and options last used for `sport`. `recentMatches` is newest first. */
export function changeSport(draft: MatchDraft, sport: Sport, recentMatches: MatchSetup[]): MatchDraft {
  const lastMatch = recentMatches.find((match) => match.sport === sport);
  const options = lastMatch?.options ?? getDefaultOptions(sport);
  return changeFormat({ ...draft, sport, options }, lastMatch?.format ?? SPORT_FORMATS[sport][0]);
}

/** Copies the players and options of `match`, with `userId` on side A. Its ladder, fixture or draw is not copied. */
export function copyMatch(match: MatchSetup, userId: string, context: MatchContext | null): MatchDraft {
  const { sport, format, options, sideA, sideB } = match;
  const isUserOnSideB = sideB.some((player) => player.userId === userId);
  const sides = isUserOnSideB ? { A: sideB, B: sideA } : { A: sideA, B: sideB };
  return { sport, format, options, sides, firstServer: 'A', rated: true, context };
}

export function createBlankDraft(sport: Sport, user: MatchPlayer, context: MatchContext | null): MatchDraft {
  return {
    sport,
    format: SPORT_FORMATS[sport][0],
    options: getDefaultOptions(sport),
    sides: { A: [user], B: [] },
    firstServer: 'A',
    rated: true,
    context,
  };
}

export function hasGuest({ sides }: MatchDraft): boolean {
  return [...sides.A, ...sides.B].some(({ userId }) => userId === null);
}

export function hasAddedPlayer({ sides }: MatchDraft, { sides: initialSides }: MatchDraft): boolean {
  const initialKeys = [...initialSides.A, ...initialSides.B].map(getPlayerKey);
  return [...sides.A, ...sides.B].some((player) => !initialKeys.includes(getPlayerKey(player)));
}

export function toMatchSetup({ sides, firstServer: _firstServer, ...setup }: MatchDraft): MatchSetup {
  return { ...setup, sideA: sides.A, sideB: sides.B };
}
