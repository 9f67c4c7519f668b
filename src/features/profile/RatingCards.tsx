import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SportProfile } from '@/api/generated';
import { Card } from '@/components/Card';
import { joinCaption } from '@/components/match/matchCaptions';
import { RatingChange } from '@/components/RatingChange';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';
import { formatOrdinal } from '@/format/numbers';
import { useCurrentUser } from '@/session/currentUser';
import { spacing } from '@/theme';

import { usePlayerProfile, useStandings } from './profileQueries';
import { TierProgressBar } from './TierProgressBar';

function RatingCard({ sportProfile, rank }: { sportProfile: SportProfile; rank: number | undefined }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { sport, rating, wins, losses } = sportProfile;
  const rankText = rank !== undefined && t('home.rankInClub', { rank: formatOrdinal(rank) });

  return (
    <Card style={styles.card} onPress={() => router.navigate(`/profile?sport=${sport}`)}>
      <Row gap="xs">
        <SportGlyph sport={sport} size={16} />
        <Text variant="label" style={styles.sportName}>
          {t(`common:sports.${sport}`)}
        </Text>
        <TierBadge tier={rating?.tier ?? 'firstServe'} isLocked={!rating} />
      </Row>
      <Stack gap="none">
        <Row align="baseline">
          <Text variant={rating ? 'display' : 'title'} tone={rating ? 'default' : 'muted'} isTabular>
            {rating?.rating ?? t('rating.unrated')}
          </Text>
          {rating && <RatingChange change={rating.lastChange} variant="captionStrong" />}
        </Row>
        <Text variant="caption" tone="muted">
          {rating ? joinCaption(t(`common:tiers.${rating.tier}`), rankText) : t('matchCount', { count: wins + losses })}
        </Text>
      </Stack>
      {rating && <TierProgressBar rating={rating} />}
    </Card>
  );
}

/** Home's card for each sport that the user has played. */
export function RatingCards(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const user = useCurrentUser();
  const sports = usePlayerProfile(user.id).data?.sports ?? [];
  const standings = useStandings(user.id);
  if (sports.length === 0) return null;

  return (
    <>
      <SectionHeader
        icon="chart-line"
        title={t('home.title')}
        action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate('/profile') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {sports.map((sportProfile) => (
          <RatingCard
            key={sportProfile.sport}
            sportProfile={sportProfile}
            rank={standings.find(({ sport }) => sport === sportProfile.sport)?.rank}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls through the screen's padding.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, minWidth: 156, gap: spacing.xs, padding: spacing.md + 2 },
  sportName: { flexGrow: 1 },
});
