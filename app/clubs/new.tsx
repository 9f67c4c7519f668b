import type { ReactElement } from 'react';

import { NewClubScreen } from '@/features/clubs/NewClubScreen';

export default function NewClubRoute(): ReactElement {
  return <NewClubScreen />;
}
