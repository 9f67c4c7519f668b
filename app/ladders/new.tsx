import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewLadderScreen } from '@/features/ladders/NewLadderScreen';

export default function NewLadderRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <NewLadderScreen groupId={groupId} />;
}
