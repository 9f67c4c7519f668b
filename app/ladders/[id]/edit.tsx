import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditLadderScreen } from '@/features/ladders/EditLadderScreen';
import { LadderLoader } from '@/features/ladders/LadderLoader';

export default function EditLadderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LadderLoader ladderId={id}>{(ladder) => <EditLadderScreen ladder={ladder} />}</LadderLoader>;
}
