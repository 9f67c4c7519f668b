import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClubLoader } from '@/features/clubs/ClubLoader';
import { EditClubScreen } from '@/features/clubs/EditClubScreen';

export default function EditClubRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubLoader clubId={id}>{(club) => <EditClubScreen club={club} />}</ClubLoader>;
}
