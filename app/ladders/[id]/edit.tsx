import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditLadderScreen } from '@/features/ladders/EditLadderScreen';
import { LadderLoader } from '@/features/ladders/LadderLoader';

export default function EditLadderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LadderLoader ladderId={id}>{(ladder) => <EditLadderScreen ladder={ladder} />}</LadderLoader>;
}
