import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChampionScreen } from '@/features/tournaments/ChampionScreen';

export default function ChampionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChampionScreen tournamentId={id} />;
}
