import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Rival } from '@/api/generated';
import { addRivalMutation, listRivalsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MessageCard } from '@/components/MessageCard';
import { OutcomeDots } from '@/components/OutcomeDots';
import { PlayerPickerSheet } from '@/components/players/PlayerPickerSheet';
import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { ProgressBar } from '@/components/ProgressBar';
import { flattenPages, QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';
import { formatScorePair } from '@/format/numbers';
import { SPORTS } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { spacing, useIsLargeText } from '@/theme';

import { RivalsLock } from './RivalsLock';
import { formatStanding } from './standing';

const AVATAR_SIZE = 44;

function RivalCard({ rival: { id, displayName, photoUrl, record } }: { rival: Rival }): ReactNode {
  const { t } = useTranslation('rivals');
  const matchCount = record.wins + record.losses;
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => router.push(`/rivals/${id}`)}>
      <Row gap="md" isWrapping={isLargeText}>
        {!isLargeText && <Avatar id={id} name={displayName} photoUrl={photoUrl} size={AVATAR_SIZE} />}
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong">{displayName}</Text>
          <OutcomeDots form={record.form} />
        </Stack>
        <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'} style={isLargeText && styles.ownLine}>
          <Text variant="title" isTabular>
            {formatScorePair(record.wins, record.losses)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatStanding(record, displayName)}
          </Text>
        </Stack>
      </Row>
      {matchCount > 0 && <ProgressBar progress={record.wins / matchCount} label={t('winShare')} />}
    </Card>
  );
}

function MemberRivalList(): ReactNode {
  const { t } = useTranslation('rivals');
  const user = useCurrentUser();
  const picker = useDisclosure();
  const query = usePagedQuery(listRivalsInfiniteOptions());
  const addRival = useMutation(addRivalMutation());
  const rivals = flattenPages(query.data);
  const addAction = { label: t('add'), icon: 'plus', onPress: picker.open } as const;

  return (
    <>
      <QueryList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(rival) => <RivalCard rival={rival} />}
        header={rivals.length > 0 && <Button {...addAction} variant="secondary" isLoading={addRival.isPending} />}
        empty={<MessageCard icon="fire" title={t('emptyTitle')} message={t('emptyMessage')} action={addAction} />}
      />
      <PlayerPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('add')}
        sport={user.homeSports[0] ?? SPORTS[0]}
        excluded={[user, ...rivals].map(toMatchPlayer)}
        isGuestAllowed={false}
        onPick={({ userId }) => userId && addRival.mutate({ body: { userId } })}
      />
    </>
  );
}

export function RivalList(): ReactNode {
  if (useCurrentUser().isMember) return <MemberRivalList />;
  return (
    <ScrollView contentContainerStyle={styles.lock}>
      <RivalsLock />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ lock: { padding: spacing.lg }, ownLine: { width: '100%' } });
