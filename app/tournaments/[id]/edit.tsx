import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditTournamentScreen } from '@/features/tournaments/setup/EditTournamentScreen';

export default function EditTournamentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTournamentScreen tournamentId={id} />;
}
