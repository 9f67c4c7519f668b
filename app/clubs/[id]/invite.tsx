import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClubLoader } from '@/features/clubs/ClubLoader';
import { InviteScreen } from '@/features/clubs/InviteScreen';

export default function InviteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubLoader clubId={id}>{(club) => <InviteScreen club={club} />}</ClubLoader>;
}
