import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeadToHead } from '@/api/generated';
import { addRivalMutation, getHeadToHeadOptions, removeRivalMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MatchRow } from '@/components/match';
import { MessageCard } from '@/components/MessageCard';
import { OutcomeDots } from '@/components/OutcomeDots';
import { Contender } from '@/components/players/Contender';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SportGlyph } from '@/components/SportGlyph';
import { Text } from '@/components/Text';
import { getFirstName } from '@/format/names';
import { formatScorePair } from '@/format/numbers';
import { useCurrentUser } from '@/session/currentUser';
import { toMatchView } from '@/sync';

import { RivalsLock } from './RivalsLock';
import { formatStanding } from './standing';

function RivalToggle({ headToHead: { isRival, opponent } }: { headToHead: HeadToHead }): ReactNode {
  const { t } = useTranslation('rivals');
  const addRival = useMutation(addRivalMutation());
  const removeRival = useMutation(removeRivalMutation());
  return (
    <Button
      variant="text"
      label={t(isRival ? 'unfollow' : 'follow')}
      isLoading={addRival.isPending || removeRival.isPending}
      onPress={() =>
        isRival ? removeRival.mutate({ path: { id: opponent.id } }) : addRival.mutate({ body: { userId: opponent.id } })
      }
    />
  );
}

function HeadToHeadSections({ headToHead }: { headToHead: HeadToHead }): ReactNode {
  const { t } = useTranslation(['rivals', 'common']);
  const user = useCurrentUser();
  const { opponent, overall, sports, recentMatches } = headToHead;
  const name = getFirstName(opponent.displayName);
  return (
    <>
      <Hero
        overline={t('matchCount', { count: overall.wins + overall.losses })}
        title={formatStanding(overall, opponent.displayName)}
      >
        <Row>
          <Contender person={user} />
          <Text variant="displayLarge" tone="primary" isTabular allowFontScaling={false}>
            {formatScorePair(overall.wins, overall.losses)}
          </Text>
          <Contender person={opponent} />
        </Row>
      </Hero>
      {sports.length === 0 ? (
        <MessageCard icon="fire" title={t('noMatchesTitle')} message={t('noMatchesMessage', { name })} />
      ) : (
        <>
          <SectionHeader icon="chart-bar" title={t('bySport')} />
          <ListCard>
            {sports.map(({ sport, record }) => (
              <ListRow
                key={sport}
                icon={<SportGlyph sport={sport} />}
                title={t(`common:sports.${sport}`)}
                subtitle={<OutcomeDots form={record.form} />}
                value={formatScorePair(record.wins, record.losses)}
                isValueStrong
              />
            ))}
          </ListCard>
          <SectionHeader icon="history" title={t('recent')} />
          <ListCard>
            {recentMatches.map((match) => (
              <MatchRow key={match.id} match={toMatchView(match)} />
            ))}
          </ListCard>
        </>
      )}
      <RivalToggle headToHead={headToHead} />
    </>
  );
}

export function HeadToHeadScreen({ opponentId }: { opponentId: string }): ReactNode {
  const { t } = useTranslation('rivals');
  const { isMember } = useCurrentUser();
  const query = useQuery({ ...getHeadToHeadOptions({ path: { id: opponentId } }), enabled: isMember });

  if (!isMember) {
    return (
      <Screen title={t('title')}>
        <RivalsLock />
      </Screen>
    );
  }
  const params = { toId: opponentId, sport: query.data?.sports[0]?.sport };
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            icon="sword-cross"
            label={t('challenge', { name: getFirstName(query.data.opponent.displayName) })}
            onPress={() => router.push({ pathname: '/challenges/new', params })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardSkeleton height={200} />}>
        {(headToHead) => <HeadToHeadSections headToHead={headToHead} />}
      </QueryView>
    </Screen>
  );
}
