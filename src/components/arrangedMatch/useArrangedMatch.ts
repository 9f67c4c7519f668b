import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/session/currentUser';
import { useOpenMatches } from '@/session/useOpenMatches';
import { isInProgress, type MatchSetup, type MatchView, useMatchActions } from '@/sync';

import { openMatch } from '../match/openMatch';

/** A challenge or a fixture's date. `resultId` is the match that the server holds as its one result. */
export type ArrangedMatch = { setup: MatchSetup; resultId: string | null };

type NextStep = { stage: 'unstarted' | 'inProgress' | 'submitted'; label: string; onPress: () => void };

function hasResult({ status }: MatchView): boolean {
  return status === 'awaitingConfirm' || status === 'disputed' || status === 'confirmed';
}

/** Starts Live scoring without the network, or opens the match that already exists, so that none is scored twice. */
export function useArrangedMatch({ setup, resultId }: ArrangedMatch): NextStep {
  const { t } = useTranslation('arrangedMatch');
  const user = useCurrentUser();
  const { createMatch } = useMatchActions();
  const matches = useOpenMatches().filter(({ context }) => context?.id === setup.context?.id);

  const submittedId = resultId ?? matches.find(hasResult)?.id;
  if (submittedId) {
    return { stage: 'submitted', label: t('seeResult'), onPress: () => router.push(`/matches/${submittedId}`) };
  }
  const ownMatch = matches.find((match) => isInProgress(match) && match.createdBy === user.id);
  if (ownMatch) return { stage: 'inProgress', label: t('continue'), onPress: () => openMatch(ownMatch, user.id) };
  return { stage: 'unstarted', label: t('start'), onPress: () => router.push(`/matches/${createMatch(setup)}/score`) };
}
