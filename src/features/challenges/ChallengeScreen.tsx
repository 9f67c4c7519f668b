import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { Challenge } from '@/api/generated';
import { getChallengeOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ArrangedMatchButtons } from '@/components/arrangedMatch/ArrangedMatchButtons';
import { Button, type ButtonAction } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { IconButton } from '@/components/IconButton';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { formatLongDate, formatTime } from '@/format/dates';
import { useServices } from '@/services/context';
import { useCurrentUser } from '@/session/currentUser';
import { useOpenChallenges } from '@/session/useOpenChallenges';

import { ChallengeDetails } from './ChallengeDetails';
import { getChallengeOpponent, needsReply, useChallengeMatch } from './challengeMatch';
import { ReplyButtons } from './ReplyButtons';

function useShareAction({ id, sender, recipient, sport, proposedAt, message }: Challenge): ButtonAction {
  const { t } = useTranslation(['challenges', 'common']);
  const { apiUrl, sharing } = useServices();

  function shareChallenge(): void {
    const heading = t('shareText', {
      sender: sender.displayName,
      recipient: recipient.displayName,
      sport: t(`common:sports.${sport}`),
      // An absolute date, because the chat may be read on another day.
      time: `${formatLongDate(proposedAt)}, ${formatTime(proposedAt)}`,
    });
    void sharing.shareText([heading, message, `${apiUrl}/challenge/${id}`].filter(Boolean).join('\n'));
  }

  return { label: t('actions.share'), onPress: shareChallenge };
}

function ShareIconButton({ challenge }: { challenge: Challenge }): ReactNode {
  return <IconButton {...useShareAction(challenge)} icon="share-variant-outline" />;
}

function ChallengeFooter({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const match = useChallengeMatch(challenge);
  const shareAction = useShareAction(challenge);

  if (needsReply(challenge, user.id)) return <ReplyButtons challenge={challenge} />;
  if (challenge.status === 'pending') return <Button {...shareAction} icon="share-variant-outline" />;
  if (challenge.status === 'accepted' || challenge.matchId) return <ArrangedMatchButtons match={match} />;
  const params = { toId: getChallengeOpponent(challenge, user.id).id, sport: challenge.sport };
  return (
    <Button
      variant="secondary"
      label={t('actions.again')}
      onPress={() => router.push({ pathname: '/challenges/new', params })}
    />
  );
}

/** Anyone in a group chat may tap a shared link. */
function MissingChallengeScreen(): ReactNode {
  const { t } = useTranslation('challenges');
  const action = { label: t('missing.action'), onPress: () => router.dismissTo('/challenges') };
  return (
    <Screen title={t('title')}>
      <MessageCard icon="sword-cross" title={t('missing.title')} message={t('missing.message')} action={action} />
    </Screen>
  );
}

export function ChallengeScreen({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation('challenges');
  const query = useQuery({
    ...getChallengeOptions({ path: { id: challengeId } }),
    // The cached list supplies an open challenge while offline.
    initialData: useOpenChallenges().data?.find(({ id }) => id === challengeId),
    initialDataUpdatedAt: 0,
  });
  const challenge = query.data;
  if (hasErrorCode(query.error, 'not_found')) return <MissingChallengeScreen />;
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      headerRight={challenge?.status === 'accepted' && <ShareIconButton challenge={challenge} />}
      footer={challenge && <ChallengeFooter challenge={challenge} />}
    >
      <QueryView query={query} skeleton={<CardSkeleton height={200} />}>
        {(data) => <ChallengeDetails challenge={data} />}
      </QueryView>
    </Screen>
  );
}
