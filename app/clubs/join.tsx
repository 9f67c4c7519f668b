import type { ReactNode } from 'react';

import { JoinClubScreen } from '@/features/clubs/JoinClubScreen';

export default function JoinClubRoute(): ReactNode {
  return <JoinClubScreen />;
}
