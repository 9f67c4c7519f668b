import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAchievementsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { Celebration } from '@/components/Celebration';
import { ListRow } from '@/components/ListRow';
import { findUserSide } from '@/components/match/matchSides';
import { useCurrentUser } from '@/session/currentUser';
import { usePreference } from '@/session/usePreference';
import type { MatchView } from '@/sync';

import { AchievementBadge } from './AchievementBadge';

/** An older unlock, opened from History, is not news. */
const MAX_UNLOCK_AGE_MS = 7 * 86_400_000;

function isNewUnlock(unlockedAt: string, lastCelebratedAt: string | null): boolean {
  const earliestTime = Math.max(Date.now() - MAX_UNLOCK_AGE_MS, lastCelebratedAt ? Date.parse(lastCelebratedAt) : 0);
  return Date.parse(unlockedAt) > earliestTime;
}

type CelebrationProps = { unlockedAt: string; lastCelebratedAt: string | null; onCelebrate: (at: string) => void };

/** Decides on mount, so that storing `unlockedAt` does not cut the confetti short. */
function FirstViewCelebration({ unlockedAt, lastCelebratedAt, onCelebrate }: CelebrationProps): ReactNode {
  const [isNew] = useState(() => isNewUnlock(unlockedAt, lastCelebratedAt));
  const storeCelebration = useEffectEvent(() => onCelebrate(unlockedAt));

  useEffect(() => {
    if (isNew) storeCelebration();
  }, [isNew]);

  return isNew && <Celebration />;
}

/** The achievements that `match` unlocked for the user, with confetti the first time, unless they lost it. */
export function UnlockedAchievements({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('achievements');
  const isWin = match.winner === findUserSide(match, useCurrentUser().id);
  const [lastCelebratedAt, setLastCelebratedAt] = usePreference('lastCelebratedUnlockAt');
  // A cached list may be older than the confirmation.
  const { data } = useQuery({ ...getAchievementsOptions(), enabled: match.status === 'confirmed', staleTime: 0 });
  const achievements = data?.results.filter(({ unlock }) => unlock?.matchId === match.id) ?? [];
  const unlockedAt = achievements[0]?.unlock?.unlockedAt;
  if (!unlockedAt) return null;

  return (
    <Card tone="warning" isPadded={false} onPress={() => router.push('/achievements')}>
      {achievements.map(({ rule }) => (
        <ListRow
          key={rule.code}
          avatar={<AchievementBadge code={rule.code} />}
          title={t('unlockedTitle', { title: rule.title })}
          subtitle={rule.description}
        />
      ))}
      {isWin && lastCelebratedAt !== undefined && (
        <FirstViewCelebration
          unlockedAt={unlockedAt}
          lastCelebratedAt={lastCelebratedAt}
          onCelebrate={setLastCelebratedAt}
        />
      )}
    </Card>
  );
}
