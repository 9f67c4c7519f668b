import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClubLoader } from '@/features/clubs/ClubLoader';
import { EditClubScreen } from '@/features/clubs/EditClubScreen';

export default function EditClubRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubLoader clubId={id}>{(club) => <EditClubScreen club={club} />}</ClubLoader>;
}
