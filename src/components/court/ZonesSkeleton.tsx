import type { ReactNode } from 'react';

import { CardSkeleton } from '../CardSkeleton';
import { Stack } from '../Stack';

const ZONE_SKELETON_HEIGHT = 200;

export function ZonesSkeleton(): ReactNode {
  return (
    <Stack>
      <CardSkeleton height={ZONE_SKELETON_HEIGHT} />
      <CardSkeleton height={ZONE_SKELETON_HEIGHT} />
    </Stack>
  );
}
