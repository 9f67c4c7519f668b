import type { ReactElement } from 'react';

import { AddFriendScreen } from '@/features/friends/AddFriendScreen';

export default function AddFriendRoute(): ReactElement {
  return <AddFriendScreen />;
}
