import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClubLoader } from '@/features/clubs/ClubLoader';
import { ClubSettingsScreen } from '@/features/clubs/ClubSettingsScreen';

export default function ClubSettingsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubLoader clubId={id}>{(club) => <ClubSettingsScreen club={club} />}</ClubLoader>;
}
