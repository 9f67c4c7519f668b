import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HeadToHeadScreen } from '@/features/rivals/HeadToHeadScreen';

export default function HeadToHeadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HeadToHeadScreen opponentId={id} />;
}
