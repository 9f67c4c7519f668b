import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FriendLinkScreen } from '@/features/friends/FriendLinkScreen';

export default function FriendLinkRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <FriendLinkScreen code={code} />;
}
