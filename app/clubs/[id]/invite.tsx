import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClubLoader } from '@/features/clubs/ClubLoader';
import { InviteScreen } from '@/features/clubs/InviteScreen';

export default function InviteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubLoader clubId={id}>{(club) => <InviteScreen club={club} />}</ClubLoader>;
}
