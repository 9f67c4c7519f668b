import type { ReactElement } from 'react';

import { BlockedPlayersScreen } from '@/features/moderation/BlockedPlayersScreen';

export default function BlockedPlayersRoute(): ReactElement {
  return <BlockedPlayersScreen />;
}
