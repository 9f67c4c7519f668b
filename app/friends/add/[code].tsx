import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FriendLinkScreen } from '@/features/friends/FriendLinkScreen';

export default function FriendLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <FriendLinkScreen code={code} />;
}
