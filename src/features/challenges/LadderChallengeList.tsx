import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LadderChallenge } from '@/api/generated';
import { listLadderChallengesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { ArrangedMatchButtons } from '@/components/arrangedMatch/ArrangedMatchButtons';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { formatDayAndTime } from '@/format/dates';
import { useCurrentUser } from '@/session/currentUser';
import { spacing } from '@/theme';

import { useChallengeMatch } from './challengeMatch';
import { ChallengeStatusPill } from './ChallengeStatusPill';

/** Its players open the challenge. Anyone else in the club can score it once it is accepted. */
function LadderChallengeRow({ challenge }: { challenge: LadderChallenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const match = useChallengeMatch(challenge);
  const { id, sender, recipient, status } = challenge;
  const isOwn = sender.id === user.id || recipient.id === user.id;
  const title = t('between', { sender: sender.displayName, recipient: recipient.displayName });

  return (
    <>
      <ListRow
        title={title}
        subtitle={formatDayAndTime(challenge.proposedAt)}
        trailing={<ChallengeStatusPill status={status} />}
        onPress={isOwn ? () => router.push(`/challenges/${id}`) : undefined}
        isHighlighted={isOwn}
      />
      {!isOwn && status === 'accepted' && (
        <View style={styles.buttons}>
          <ArrangedMatchButtons match={match} isCompact />
        </View>
      )}
    </>
  );
}

export function LadderChallengeList({ ladderId, header }: { ladderId: string; header: ReactNode }): ReactNode {
  const { t } = useTranslation('challenges');
  const query = usePagedQuery(listLadderChallengesInfiniteOptions({ path: { id: ladderId } }));
  return (
    <QueryList
      isCard
      query={query}
      header={header}
      keyExtractor={({ id }) => id}
      renderItem={(challenge) => <LadderChallengeRow challenge={challenge} />}
      empty={<MessageCard icon="sword-cross" title={t('ladder.emptyTitle')} message={t('ladder.emptyMessage')} />}
    />
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
