import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MatchCard } from '@/components/match';
import { Notice } from '@/components/Notice';
import { Contender } from '@/components/players/Contender';
import { Row } from '@/components/Row';
import { useOptionsSummary } from '@/components/scoringOptions/useOptionsSummary';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';
import { formatDayAndTime, formatDeadline } from '@/format/dates';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';
import { useMatchView } from '@/sync';

import { CancelChallengeDialog } from './CancelChallengeDialog';
import { getChallengeOpponent, needsReply, useChallengeMatch } from './challengeMatch';
import { ChallengeStatusPill } from './ChallengeStatusPill';
import { RescheduleSheet } from './RescheduleSheet';

function StatusNotice({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const { status, matchId, expiresAt, recipient } = challenge;
  const params = { time: formatDeadline(expiresAt), name: getFirstName(recipient.displayName) };
  switch (status) {
    case 'pending': {
      const key = needsReply(challenge, user.id) ? 'notices.toAnswer' : 'notices.waiting';
      return <Notice icon="timer-sand" tone="warning" message={t(key, params)} />;
    }
    case 'accepted':
      return (
        <Notice icon="check" tone="primary" message={t(matchId ? 'notices.submitted' : 'notices.accepted', params)} />
      );
    case 'cancelled':
      return <Notice icon="information-outline" tone="neutral" message={t('notices.cancelled')} />;
    default:
      return null;
  }
}

function ResultCard({ matchId }: { matchId: string }): ReactNode {
  const { match } = useMatchView(matchId);
  return match && <MatchCard match={match} />;
}

export function ChallengeDetails({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation(['challenges', 'common', 'arrangedMatch']);
  const user = useCurrentUser();
  const rescheduleSheet = useDisclosure();
  const cancelDialog = useDisclosure();
  const optionsSummary = useOptionsSummary(useChallengeMatch(challenge).setup.options);
  const { status, sender, recipient, ladder, message } = challenge;
  const opponent = getChallengeOpponent(challenge, user.id);
  const isSender = sender.id === user.id;
  const isChangeable = (status === 'pending' || status === 'accepted') && !challenge.matchId;
  const stake = t(isSender ? 'stakes.sender' : 'stakes.recipient', { name: getFirstName(opponent.displayName) });

  return (
    <>
      <Hero
        overline={t(`common:sports.${challenge.sport}`)}
        title={formatDayAndTime(challenge.proposedAt)}
        trailing={<ChallengeStatusPill status={status} />}
      >
        <Row>
          <Contender person={sender} />
          <Text variant="heading" tone="primary">
            {t('versus')}
          </Text>
          <Contender person={recipient} />
        </Row>
      </Hero>
      <StatusNotice challenge={challenge} />
      {challenge.matchId && <ResultCard matchId={challenge.matchId} />}
      {message !== '' && (
        <Card>
          <Stack gap="xs">
            <Text variant="overline" tone="muted">
              {isSender ? t('common:you') : sender.displayName}
            </Text>
            <Text>“{message}”</Text>
          </Stack>
        </Card>
      )}
      <ListCard>
        {ladder && (
          <ListRow
            icon="ladder"
            title={ladder.name}
            subtitle={isChangeable ? stake : undefined}
            onPress={() => router.push(`/ladders/${ladder.id}`)}
          />
        )}
        {isChangeable && <ListRow icon="tune-variant" title={t('arrangedMatch:scoring')} value={optionsSummary} />}
        <ListRow icon="account" title={opponent.displayName} onPress={() => router.push(`/players/${opponent.id}`)} />
        {isChangeable && (
          <ListRow icon="calendar-edit" title={t('actions.reschedule')} onPress={rescheduleSheet.open} />
        )}
        {isChangeable && !needsReply(challenge, user.id) && (
          <ListRow
            icon="close"
            title={t(isSender ? 'actions.withdraw' : 'actions.decline')}
            onPress={cancelDialog.open}
            isDestructive
          />
        )}
      </ListCard>
      {rescheduleSheet.isOpen && <RescheduleSheet challenge={challenge} onClose={rescheduleSheet.close} />}
      <CancelChallengeDialog challenge={challenge} isOpen={cancelDialog.isOpen} onClose={cancelDialog.close} />
    </>
  );
}
