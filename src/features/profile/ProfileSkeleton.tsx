import type { ReactNode } from 'react';

import { CardSkeleton } from '@/components/CardSkeleton';

export function ProfileSkeleton(): ReactNode {
  return [240, 72, 168].map((height) => <CardSkeleton key={height} height={height} />);
}
