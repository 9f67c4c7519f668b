import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TournamentSummary } from '@/api/generated';
import { listTournamentsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardSkeleton } from '@/components/CardSkeleton';
import { IconTile } from '@/components/IconTile';
import { MessageCard } from '@/components/MessageCard';
import { flattenPages, QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsLargeText, useTheme } from '@/theme';

import { formatDates, formatDiscipline, joinCaption, useTournamentText } from './drawText';
import { TournamentStatusPill } from './TournamentStatusPill';

export function TournamentList({ clubId, canManage }: { clubId: string; canManage: boolean }): ReactNode {
  const t = useTournamentText();
  const query = useInfiniteQuery({
    ...listTournamentsInfiniteOptions({ query: { groupId: clubId } }),
    ...CURSOR_PAGINATION,
  });
  const createAction = { label: t('list.create'), onPress: () => router.push(`/tournaments/new?groupId=${clubId}`) };
  const hasTournaments = flattenPages(query.data).length > 0;

  return (
    <QueryList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(tournament) => <TournamentCard tournament={tournament} />}
      skeleton={<CardSkeleton />}
      header={canManage && hasTournaments && <Button {...createAction} variant="secondary" icon="plus" />}
      empty={
        <MessageCard
          icon="tournament"
          title={t('list.emptyTitle')}
          message={t(canManage ? 'list.emptyOrganiser' : 'list.emptyMember')}
          action={canManage ? createAction : undefined}
        />
      }
    />
  );
}

function TournamentCard({ tournament }: { tournament: TournamentSummary }): ReactNode {
  const t = useTournamentText();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { id, name, sport, type, status, entrantCount, isEntered } = tournament;

  return (
    <Card
      onPress={() => router.push(`/tournaments/${id}`)}
      edgeColor={status === 'running' ? colors.primaryText : undefined}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon={<SportGlyph sport={sport} size={24} color={colors.onTint} />} size={44} />}
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="bodySmall" tone="muted">
            {joinCaption(formatDiscipline(t, tournament), t(`types.${type}`))}
          </Text>
        </Stack>
      </Row>
      <Row justify="space-between">
        <Text variant="caption" tone="muted" isFlexible>
          {joinCaption(
            formatDates(tournament),
            t('entrantCount', { count: entrantCount }),
            isEntered && status !== 'complete' ? t('list.entered') : null,
          )}
        </Text>
        <TournamentStatusPill status={status} />
      </Row>
    </Card>
  );
}
