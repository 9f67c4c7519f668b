import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerProfile } from '@/api/generated';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SportChips } from '@/components/SportChips';
import { TierBadge } from '@/components/TierBadge';

import { PersonalBests } from './PersonalBests';
import { RatingPanel } from './RatingPanel';
import { SportStats } from './SportStats';

/** One sport at a time, chosen by the route's `sport` parameter so that a link can select it. */
export function SportSections({ profile, empty }: { profile: PlayerProfile; empty: ReactNode }): ReactNode {
  const { t } = useTranslation('profile');
  const params = useLocalSearchParams<{ sport?: string }>();
  const selected = profile.sports.find(({ sport }) => sport === params.sport) ?? profile.sports[0];
  if (!selected) return empty;

  return (
    <>
      <SportChips
        sports={profile.sports.map(({ sport }) => sport)}
        value={selected.sport}
        onChange={(sport) => router.setParams({ sport })}
      />
      {selected.rating ? (
        <RatingPanel playerId={profile.player.id} rating={selected.rating} />
      ) : (
        <ListCard>
          <ListRow
            avatar={<TierBadge tier="firstServe" size={52} isLocked />}
            title={t('rating.unrated')}
            subtitle={t('rating.unratedHint')}
          />
        </ListCard>
      )}
      <SportStats playerId={profile.player.id} sportProfile={selected} />
      <PersonalBests sportProfile={selected} />
    </>
  );
}
