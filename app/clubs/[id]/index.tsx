import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClubRedirect } from '@/features/clubs/ClubRedirect';

export default function ClubRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  return <ClubRedirect clubId={id} section={section} />;
}
