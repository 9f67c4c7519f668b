import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InvitationScreen } from '@/features/clubs/InvitationScreen';

export default function InvitationRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InvitationScreen code={code} />;
}
