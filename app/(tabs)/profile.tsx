import type { ReactNode } from 'react';

import { AchievementsSection } from '@/features/achievements/AchievementsSection';
import { ProfileScreen } from '@/features/profile/ProfileScreen';

export default function ProfileRoute(): ReactNode {
  return (
    <ProfileScreen renderSections={({ achievements }) => <AchievementsSection achievements={achievements} isOwn />} />
  );
}
