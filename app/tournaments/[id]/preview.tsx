import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DrawPreviewScreen } from '@/features/tournaments/DrawPreviewScreen';

export default function DrawPreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DrawPreviewScreen tournamentId={id} />;
}
