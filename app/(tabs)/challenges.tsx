import type { ReactNode } from 'react';

import { ChallengesScreen } from '@/features/challenges/ChallengesScreen';
import { InboxBell } from '@/features/notifications/InboxBell';
import { RivalList } from '@/features/rivals/RivalList';

export default function ChallengesRoute(): ReactNode {
  return <ChallengesScreen headerRight={<InboxBell />} rivals={<RivalList />} />;
}
