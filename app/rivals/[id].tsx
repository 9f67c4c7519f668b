import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HeadToHeadScreen } from '@/features/rivals/HeadToHeadScreen';

export default function HeadToHeadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HeadToHeadScreen opponentId={id} />;
}
