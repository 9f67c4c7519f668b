import type { ReactNode } from 'react';

import { BlockedPlayersScreen } from '@/features/moderation/BlockedPlayersScreen';

export default function BlockedPlayersRoute(): ReactNode {
  return <BlockedPlayersScreen />;
}
