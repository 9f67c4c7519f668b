import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findUserSide, getSideNames } from '@/components/match/matchSides';
import { getDisplayStatus } from '@/components/match/MatchStatusPill';
import { Notice } from '@/components/Notice';
import { formatTimeFromNow } from '@/format/dates';
import { getOpponent } from '@/scoring';
import { isInProgress, type MatchView } from '@/sync';

function findUnratedReason(match: MatchView): 'friendly' | 'guest' | 'endedEarly' | null {
  // A deleted account also has no user id, but its match stays rated.
  if (match.serverMatch?.rated) return null;
  if (match.endReason !== 'completed') return 'endedEarly';
  if (!match.rated) return 'friendly';
  return [...match.sideA, ...match.sideB].some(({ userId }) => userId === null) ? 'guest' : null;
}

/** The scorer's opponents confirm, or the losers when the scorer did not play. */
function getConfirmerName(match: MatchView): string {
  const reportingSide = (match.createdBy ? findUserSide(match, match.createdBy) : null) ?? match.winner ?? 'A';
  return getSideNames(match)[getOpponent(reportingSide)];
}

/** Says what a finished match is waiting for, or why it has no rating change. */
export function ResultNotice({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { serverMatch } = match;
  if (isInProgress(match) || getDisplayStatus(match) === 'voided') return null;
  if (match.isUnsynced) return <Notice tone="neutral" icon="cellphone-check" message={t('notes.unsynced')} />;

  if (serverMatch?.status === 'awaitingConfirm' && serverMatch.autoConfirmAt) {
    const values = { name: getConfirmerName(match), time: formatTimeFromNow(serverMatch.autoConfirmAt) };
    const message = t(serverMatch.canConfirm ? 'notes.confirmPrompt' : 'notes.waiting', values);
    return <Notice tone="warning" icon="clock-outline" message={message} />;
  }
  const unratedReason = findUnratedReason(match);
  return unratedReason && <Notice tone="neutral" message={t(`notes.${unratedReason}`)} />;
}
