import { router } from 'expo-router';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { ArrangedMatchRow } from '@/components/arrangedMatch/ArrangedMatchRow';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { formatDate, formatDayAndTime } from '@/format/dates';
import { useCurrentUser } from '@/session/currentUser';

import { getChallengeOpponent, useChallengeMatch } from './challengeMatch';
import { ChallengeStatusPill } from './ChallengeStatusPill';

/** "Tomorrow 18:30 · Winter ladder", or "3 Jan · Tennis" for one that has ended. */
export function formatChallengeCaption({ status, proposedAt, ladder, sport }: Challenge): string {
  const isOpen = status === 'pending' || status === 'accepted';
  const time = isOpen ? formatDayAndTime(proposedAt) : formatDate(proposedAt);
  return joinCaption(time, ladder?.name ?? i18next.t(`sports.${sport}`));
}

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, displayName, photoUrl } = getChallengeOpponent(challenge, useCurrentUser().id);
  return (
    <ListRow
      avatar={<Avatar id={id} name={displayName} photoUrl={photoUrl} />}
      title={displayName}
      subtitle={formatChallengeCaption(challenge)}
      trailing={<ChallengeStatusPill status={challenge.status} />}
      onPress={() => router.push(`/challenges/${challenge.id}`)}
    />
  );
}

export function AcceptedChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const opponent = getChallengeOpponent(challenge, useCurrentUser().id);
  return (
    <ArrangedMatchRow
      match={useChallengeMatch(challenge)}
      title={t('against', { name: opponent.displayName })}
      caption={formatChallengeCaption(challenge)}
      onOpenDetails={() => router.push(`/challenges/${challenge.id}`)}
    />
  );
}
