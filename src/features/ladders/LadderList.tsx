import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ladder } from '@/api/generated';
import { listLaddersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { flattenPages, QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { getFirstName } from '@/format/names';
import { formatOrdinal } from '@/format/numbers';
import { useTheme } from '@/theme';

const TILE_SIZE = 40;

function LadderCard({ ladder }: { ladder: Ladder }): ReactElement {
  const { t } = useTranslation('ladders');
  const { colors } = useTheme();
  const { ownPosition, leaderName, isClosed } = ladder;
  const isPlaying = ownPosition !== null && !isClosed;
  return (
    <Card onPress={() => router.push(`/ladders/${ladder.id}`)} edgeColor={isPlaying ? colors.primary : undefined}>
      <Row gap="md">
        <IconTile icon={<SportGlyph sport={ladder.sport} />} size={TILE_SIZE} />
        <Stack gap="xs" align="flex-start" isFlexible>
          <Text variant="bodyStrong">{ladder.name}</Text>
          <Text variant="caption" tone="muted">
            {joinCaption(
              t('playerCount', { count: ladder.playerCount }),
              leaderName && t(isClosed ? 'list.winner' : 'list.leader', { name: getFirstName(leaderName) }),
              !leaderName && !isClosed && t('list.noPlayers'),
            )}
          </Text>
          {isClosed && <StatusPill tone="neutral" label={t('closed')} />}
          {isPlaying && (
            <StatusPill tone="primary" label={t('hero.position', { position: formatOrdinal(ownPosition) })} />
          )}
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

export function LadderList({ clubId, canManage }: { clubId: string; canManage: boolean }): ReactElement {
  const { t } = useTranslation('ladders');
  const query = useInfiniteQuery({
    ...listLaddersInfiniteOptions({ query: { groupId: clubId } }),
    ...CURSOR_PAGINATION,
  });
  const create = {
    label: t('list.create'),
    icon: 'plus',
    onPress: () => router.push(`/ladders/new?groupId=${clubId}`),
  } as const;
  return (
    <QueryList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(ladder) => <LadderCard ladder={ladder} />}
      header={canManage && flattenPages(query.data).length > 0 && <Button {...create} variant="secondary" />}
      empty={
        <MessageCard
          icon="ladder"
          title={t('list.emptyTitle')}
          message={t(canManage ? 'list.emptyOrganiser' : 'list.emptyMember')}
          action={canManage ? create : undefined}
        />
      }
    />
  );
}
