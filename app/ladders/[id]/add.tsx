import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddPlayersScreen } from '@/features/ladders/AddPlayersScreen';
import { LadderLoader } from '@/features/ladders/LadderLoader';

export default function AddLadderPlayersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LadderLoader ladderId={id}>{(ladder) => <AddPlayersScreen ladder={ladder} />}</LadderLoader>;
}
