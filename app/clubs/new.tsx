import type { ReactNode } from 'react';

import { NewClubScreen } from '@/features/clubs/NewClubScreen';

export default function NewClubRoute(): ReactNode {
  return <NewClubScreen />;
}
