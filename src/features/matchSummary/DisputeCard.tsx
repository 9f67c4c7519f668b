import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { findPlayer } from '@/components/match/matchSides';
import { Text } from '@/components/Text';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';

import { IssueCard } from './IssueCard';

export function DisputeCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const user = useCurrentUser();
  const disputer = findPlayer(match, match.disputedBy);
  const othersTitle = disputer
    ? t('dispute.byPlayer', { name: getFirstName(disputer.displayName) })
    : t('dispute.byOpponent');

  return (
    <IssueCard
      icon="flag-outline"
      title={match.disputedBy === user.id ? t('dispute.byYou') : othersTitle}
      message={t('dispute.explanation')}
    >
      {match.disputeReason !== '' && <Text>{t('dispute.reason', { reason: match.disputeReason })}</Text>}
    </IssueCard>
  );
}
