import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewLadderScreen } from '@/features/ladders/NewLadderScreen';

export default function NewLadderRoute(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <NewLadderScreen groupId={groupId} />;
}
