import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewTournamentScreen } from '@/features/tournaments/setup/NewTournamentScreen';

export default function NewTournamentRoute(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <NewTournamentScreen clubId={groupId} />;
}
