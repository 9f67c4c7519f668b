import type { ReactNode } from 'react';

import { AddFriendScreen } from '@/features/friends/AddFriendScreen';

export default function AddFriendRoute(): ReactNode {
  return <AddFriendScreen />;
}
