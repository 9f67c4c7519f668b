import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AchievementsSection } from '@/features/achievements/AchievementsSection';
import { PlayerActions } from '@/features/friends/PlayerActions';
import { PlayerScreen } from '@/features/profile/PlayerScreen';

export default function PlayerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlayerScreen
      playerId={id}
      renderActions={(player) => <PlayerActions playerId={player.id} name={player.displayName} />}
      renderSections={({ achievements }) => <AchievementsSection achievements={achievements} isOwn={false} />}
    />
  );
}
