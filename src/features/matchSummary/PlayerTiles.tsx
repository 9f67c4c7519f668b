import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RatingChange as PlayerRatingChange } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { toAvatarSubject } from '@/components/match/MatchScoreboard';
import { findRatingChange, getSidePlayers } from '@/components/match/matchSides';
import { RatingChange } from '@/components/RatingChange';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { getFirstName } from '@/format/names';
import { formatSigned } from '@/format/numbers';
import { SIDES } from '@/scoring';
import type { MatchPlayer, MatchView } from '@/sync';
import { spacing, useIsLargeText } from '@/theme';

type PlayerTileProps = { player: MatchPlayer; ratingChange: PlayerRatingChange | undefined };

function PlayerTile({ player, ratingChange }: PlayerTileProps): ReactNode {
  const { t } = useTranslation('matchSummary');
  const name = player.displayName;
  const label = ratingChange
    ? t('ratings.label', { name, rating: ratingChange.rating, change: formatSigned(ratingChange.change) })
    : name;

  return (
    <Card
      isPadded={false}
      aria-label={label}
      onPress={() => router.push(`/players/${player.userId}`)}
      style={styles.tile}
    >
      <Row>
        {ratingChange ? (
          <TierBadge tier={ratingChange.tierAfter} size={30} />
        ) : (
          <Avatar {...toAvatarSubject(player)} size={30} />
        )}
        <Stack gap="none" isFlexible>
          <Text
            variant={ratingChange ? 'caption' : 'label'}
            tone={ratingChange ? 'muted' : 'default'}
            numberOfLines={1}
          >
            {getFirstName(name)}
          </Text>
          {ratingChange && (
            <Row gap="xs" align="baseline" isWrapping>
              <Text variant="subheading" isTabular>
                {ratingChange.rating}
              </Text>
              <RatingChange change={ratingChange.change} variant="captionStrong" />
            </Row>
          )}
        </Stack>
        {!ratingChange && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}

/** One column per side and one tile per registered player, with the rating change once the match has one. */
export function PlayerTiles({ match }: { match: MatchView }): ReactNode {
  const isLargeText = useIsLargeText();
  const columns = SIDES.map((side) => getSidePlayers(match, side).filter(({ userId }) => userId !== null)).filter(
    (players) => players.length > 0,
  );
  // A lone tile would only link a player to their own profile.
  if (columns.flat().length < 2 && !match.serverMatch?.ratingChanges.length) return null;

  return (
    <Row align="flex-start" isWrapping={isLargeText}>
      {columns.map((players, sideIndex) => (
        <Stack key={sideIndex} gap="sm" isFlexible style={isLargeText && styles.ownLine}>
          {players.map((player) => (
            <PlayerTile key={player.userId} player={player} ratingChange={findRatingChange(match, player.userId)} />
          ))}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, paddingRight: spacing.sm },
  ownLine: { minWidth: '100%' },
});
