import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { listChallengesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { MessageCard } from '@/components/MessageCard';
import { flattenPages, QueryList } from '@/components/QueryList';
import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentUser } from '@/session/currentUser';
import { useOpenChallenges } from '@/session/useOpenChallenges';

import { needsReply } from './challengeMatch';
import { AcceptedChallengeRow, ChallengeRow } from './ChallengeRows';
import { ChallengesToAnswer } from './ChallengesToAnswer';
import { useChallengesToAnswer } from './useChallengesToAnswer';

function OpenChallenges({ challenges }: { challenges: Challenge[] }): ReactNode {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const accepted = challenges.filter(({ status }) => status === 'accepted');
  const waiting = challenges.filter(({ status, sender }) => status === 'pending' && sender.id === user.id);
  return (
    <>
      {challenges.some((challenge) => needsReply(challenge, user.id)) && (
        <SectionHeader icon="sword-cross" title={t('sections.toAnswer')} />
      )}
      <ChallengesToAnswer />
      {accepted.length > 0 && (
        <>
          <SectionHeader icon="calendar" title={t('sections.accepted')} />
          <ListCard>
            {accepted.map((challenge) => (
              <AcceptedChallengeRow key={challenge.id} challenge={challenge} />
            ))}
          </ListCard>
        </>
      )}
      {waiting.length > 0 && (
        <>
          <SectionHeader icon="timer-sand" title={t('sections.waiting')} />
          <ListCard>
            {waiting.map((challenge) => (
              <ChallengeRow key={challenge.id} challenge={challenge} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

/** The open challenges, which are cached for offline use, above the endless list of past ones. */
export function ChallengeList(): ReactNode {
  const { t } = useTranslation('challenges');
  const { data: openChallenges = [], refetch: refetchOpen } = useOpenChallenges();
  const pastQuery = usePagedQuery(listChallengesInfiniteOptions({ query: { isOpen: false } }));
  const hasPast = flattenPages(pastQuery.data).length > 0;
  const hasChallengeToAnswer = useChallengesToAnswer().length > 0;
  const hasAny = hasPast || openChallenges.length > 0;
  const create = { label: t('create'), icon: 'plus', onPress: () => router.push('/challenges/new') } as const;

  return (
    <QueryList
      isCard
      query={{ ...pastQuery, refetch: () => Promise.all([pastQuery.refetch(), refetchOpen()]) }}
      keyExtractor={({ id }) => id}
      renderItem={(challenge) => <ChallengeRow challenge={challenge} />}
      header={
        hasAny && (
          <>
            <Button {...create} variant={hasChallengeToAnswer ? 'secondary' : 'primary'} />
            <OpenChallenges challenges={openChallenges} />
            {hasPast && <SectionHeader icon="history" title={t('sections.past')} />}
          </>
        )
      }
      empty={
        !hasAny && (
          <MessageCard icon="sword-cross" title={t('emptyTitle')} message={t('emptyMessage')} action={create} />
        )
      }
    />
  );
}
