import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardRow } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getFirstName } from '@/format/names';
import { formatOrdinal } from '@/format/numbers';
import { useCurrentUser } from '@/session/currentUser';
import { CONTROL_MAX_FONT_SCALE, createStyles, palette, radii, spacing } from '@/theme';

import { formatSortValue, type LeaderboardFilter } from './leaderboardFilter';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 44, avatarSize: 48 },
  { rank: 1, height: 64, avatarSize: 58 },
  { rank: 3, height: 32, avatarSize: 48 },
];

export const PODIUM_SIZE = STEPS.length;

type Props = { rows: readonly LeaderboardRow[]; sort: LeaderboardFilter['sort'] };

function PodiumPlayer({ row, sort, size }: { row: LeaderboardRow; sort: Props['sort']; size: number }): ReactNode {
  const { t } = useTranslation(['leaderboards', 'common']);
  const styles = useStyles();
  const isCurrentUser = useCurrentUser().id === row.userId;
  const value = formatSortValue(row, sort);

  return (
    <Touchable
      aria-label={t('podiumLabel', { rank: formatOrdinal(row.rank ?? 0), name: row.displayName, value })}
      onPress={() => router.push(`/players/${row.userId}`)}
      style={styles.player}
    >
      <Avatar
        name={row.displayName}
        id={row.userId}
        photoUrl={row.photoUrl}
        size={size}
        ringColor={row.rank === 1 ? palette.lime : palette.white}
      />
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.name}>
        {isCurrentUser ? t('common:you') : getFirstName(row.displayName)}
      </Text>
      <Text variant="captionStrong" tone="primary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isTabular>
        {value}
      </Text>
    </Touchable>
  );
}

/** The top three, for the foot of a `Hero`. A step without a player stays vacant. */
export function Podium({ rows, sort }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Row align="flex-end" style={styles.podium}>
      {STEPS.map(({ rank, height, avatarSize }) => {
        const row = rows[rank - 1];
        return (
          <View key={rank} style={styles.column}>
            {row ? (
              <PodiumPlayer row={row} sort={sort} size={avatarSize} />
            ) : (
              <View style={[styles.vacancy, { width: avatarSize, height: avatarSize }]} />
            )}
            <View aria-hidden style={[styles.step, { minHeight: height }]}>
              <Text variant="subheading" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isTabular>
                {rank}
              </Text>
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  podium: { minHeight: 168 },
  column: { flex: 1, gap: spacing.xs },
  player: { alignItems: 'center' },
  name: { marginTop: spacing.xs, maxWidth: '100%' },
  vacancy: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
}));
