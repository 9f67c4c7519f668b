import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TournamentScreen } from '@/features/tournaments/TournamentScreen';

export default function TournamentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TournamentScreen tournamentId={id} />;
}
