import type { ReactElement } from 'react';

import { JoinClubScreen } from '@/features/clubs/JoinClubScreen';

export default function JoinClubRoute(): ReactElement {
  return <JoinClubScreen />;
}
