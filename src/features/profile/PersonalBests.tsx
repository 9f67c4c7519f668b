import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SportProfile } from '@/api/generated';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatDuration } from '@/format/dates';
import { getDefaultOptions, type Sport } from '@/scoring';

/** A kind that is not listed is skipped: the peak rating has its own tile, and a newer server may add kinds. */
const LISTED_KINDS = ['winRun', 'pointRun', 'comeback', 'winMargin', 'opponentRating', 'duration'] as const;

function formatBest(t: TFunction<'profile'>, kind: (typeof LISTED_KINDS)[number], count: number, sport: Sport): string {
  switch (kind) {
    case 'winRun':
      return t('matchCount', { count });
    case 'comeback':
      return t('bests.pointsDown', { count });
    case 'winMargin':
      return t(getDefaultOptions(sport).kind === 'sets' ? 'bests.byGames' : 'bests.byPoints', { count });
    case 'duration':
      return formatDuration(count * millisecondsInMinute);
    case 'pointRun':
    case 'opponentRating':
      return String(count);
  }
}

export function PersonalBests({ sportProfile: { sport, bests } }: { sportProfile: SportProfile }): ReactNode {
  const { t } = useTranslation('profile');
  const rows = LISTED_KINDS.flatMap((kind) =>
    bests.filter((best) => best.kind === kind).map((best) => ({ ...best, kind })),
  );
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader icon="medal-outline" title={t('bests.title')} />
      <ListCard>
        {rows.map(({ kind, value, matchId }) => (
          <ListRow
            key={kind}
            title={t(`bests.${kind}`)}
            value={formatBest(t, kind, value, sport)}
            isValueStrong
            onPress={matchId ? () => router.push(`/matches/${matchId}`) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
