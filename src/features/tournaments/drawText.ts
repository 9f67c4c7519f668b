import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { TournamentSummary } from '@/api/generated';
import { joinCaption } from '@/components/match/matchCaptions';
import { formatDateRange, formatDayAndTime } from '@/format/dates';
import { getFirstName } from '@/format/names';
import { SIDES, type Side } from '@/scoring';

import { type DrawModel, findFeeder, findSideEntrant, type Fixture, getEntrantName } from './drawModel';

const NAMESPACES = ['tournaments', 'common', 'scoring'] as const;

export type Translate = TFunction<typeof NAMESPACES>;

export function useTournamentText(): Translate {
  return useTranslation(NAMESPACES).t;
}

/** "Tennis singles" */
export function formatDiscipline(t: Translate, { sport, format }: TournamentSummary): string {
  return t(`discipline.${format}`, { sport: t(`common:sports.${sport}`) });
}

/** With non-breaking spaces and word joiners, so that a caption never wraps inside the dates. */
export function formatDates({ startsAt, endsOn }: TournamentSummary): string {
  return formatDateRange(startsAt, endsOn ?? startsAt)
    .replace(/ /g, '\u00a0')
    .replace('–', '–\u2060');
}

/** "Semi-final" for one fixture, or "Semi-finals" for the whole round. */
export function formatRound(t: Translate, draw: DrawModel, round: number, scope: 'fixture' | 'round'): string {
  if (!draw.isKnockout) return t('rounds.numbered', { number: round });
  const entrantCount = 2 ** (draw.roundCount - round + 1);
  if (entrantCount === 2) return t('rounds.final');
  if (entrantCount === 4) return t(scope === 'round' ? 'rounds.semiFinals' : 'rounds.semiFinal');
  if (entrantCount === 8) return t(scope === 'round' ? 'rounds.quarterFinals' : 'rounds.quarterFinal');
  return t('rounds.last', { number: entrantCount });
}

/** The entrant's name, or else who may come through: "Maya or Chen". */
export function formatSide(t: Translate, draw: DrawModel, fixture: Fixture, side: Side): string {
  const entrant = findSideEntrant(draw, fixture, side);
  if (entrant) return getEntrantName(entrant);
  if (fixture.status === 'bye') return t('fixture.bye');
  const feeder = findFeeder(draw, fixture, side);
  const [first, second] = SIDES.map((feederSide) => feeder && findSideEntrant(draw, feeder, feederSide));
  if (!first || !second || draw.tournament.format !== 'singles') return t('fixture.undecided');
  return t('fixture.either', {
    first: getFirstName(getEntrantName(first)),
    second: getFirstName(getEntrantName(second)),
  });
}

/** What is notable about a fixture's state, such as "Live" or "Retired". */
export function formatState(t: Translate, { status, endReason }: Fixture): string | null {
  if (status === 'bye') return t('fixture.bye');
  if (status === 'scheduled') return null;
  if (status !== 'finished') return t(`fixture.statuses.${status}`);
  return endReason && endReason !== 'completed' ? t(`scoring:endReasons.${endReason}`) : null;
}

export function formatCourt(t: Translate, { court }: Fixture): string | null {
  return court === null ? null : t('fixture.court', { number: court });
}

/** "Today 10:00 · Court 1" */
export function formatSlot(t: Translate, fixture: Fixture): string {
  return joinCaption(fixture.scheduledAt && formatDayAndTime(fixture.scheduledAt), formatCourt(t, fixture));
}
