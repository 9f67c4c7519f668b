import { isAvailableAsync, requestReview } from 'expo-store-review';
import { type ReactNode, useEffect, useState } from 'react';

import { Celebration } from '@/components/Celebration';
import { findRatingChange, findUserSide } from '@/components/match/matchSides';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchView } from '@/sync';

import { isPromotion } from './NewTierCard';
import { recordSeenWin } from './winHistory';

/** An older win, opened from History, is not news. */
const MAX_WIN_AGE_MS = 7 * 86_400_000;

/** Lets the user read the result before the system's dialog covers it. */
const REVIEW_DELAY_MS = 3_000;

async function promptForReview(): Promise<void> {
  if (await isAvailableAsync()) await requestReview();
}

/** The first time that the user sees a confirmed win: confetti for a new tier, and rarely the store's review prompt. */
export function WinCelebration({ match }: { match: MatchView }): ReactNode {
  const { id: userId } = useCurrentUser();
  const [seenWin, setSeenWin] = useState({ isNew: false, isReviewDue: false });
  const isWinner = match.winner !== null && match.winner === findUserSide(match, userId);
  const confirmedAt = isWinner ? match.serverMatch?.confirmedAt : null;

  // Both are extras, so a failure of storage or of the store is not shown.
  useEffect(() => {
    if (!confirmedAt || Date.now() - Date.parse(confirmedAt) > MAX_WIN_AGE_MS) return;
    recordSeenWin(userId, match.id).then(setSeenWin, console.warn);
  }, [confirmedAt, userId, match.id]);

  useEffect(() => {
    if (!seenWin.isReviewDue) return undefined;
    const timer = setTimeout(() => promptForReview().catch(console.warn), REVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [seenWin.isReviewDue]);

  return seenWin.isNew && isPromotion(findRatingChange(match, userId)) ? <Celebration /> : null;
}
