import i18next from 'i18next';

import { findUserSide, getSidePlayers } from '@/components/match/matchSides';
import { formatSideName, getFirstName } from '@/format/names';
import { formatScoreLine } from '@/format/scores';
import { getOpponent, type SetScore, type Side } from '@/scoring';
import type { MatchSetup } from '@/sync';

const EN_SPACE = '\u2002';

const t = i18next.getFixedT(null, ['watch', 'common']);

/** The user's side first, or side A if the user is scoring for others. */
export function orderSides(match: MatchSetup, userId: string): [Side, Side] {
  const firstSide = findUserSide(match, userId) ?? 'A';
  return [firstSide, getOpponent(firstSide)];
}

/** "You", "Tom" or "You & Priya". A team entered as one name keeps the whole name. */
export function formatShortSideName(match: MatchSetup, side: Side, userId: string): string {
  const players = getSidePlayers(match, side);
  const otherNames = players
    .filter((player) => player.userId !== userId)
    .map(({ displayName }) => (match.format === 'team' ? displayName : getFirstName(displayName)));
  return formatSideName(otherNames.length < players.length ? [t('common:you'), ...otherNames] : otherNames);
}

/** "Tennis v Tom", or "Priya v Tom" if the user is scoring for others. */
export function formatMatchTitle(match: MatchSetup, userId: string): string {
  const [firstSide, secondSide] = orderSides(match, userId);
  const isPlaying = findUserSide(match, userId) !== null;
  return t('versus', {
    first: isPlaying ? t(`common:sports.${match.sport}`) : formatShortSideName(match, firstSide, userId),
    second: formatShortSideName(match, secondSide, userId),
  });
}

/** "6–4  5–3", with the user's scores first. */
export function formatShortScore(match: MatchSetup, sets: SetScore[], userId: string): string {
  return formatScoreLine(match.sport, sets, orderSides(match, userId)[0]).replaceAll(', ', EN_SPACE);
}
