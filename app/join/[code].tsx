import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvitationScreen } from '@/features/clubs/InvitationScreen';

export default function InvitationRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InvitationScreen code={code} />;
}
