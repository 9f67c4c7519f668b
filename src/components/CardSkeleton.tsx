import type { ReactNode } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function CardSkeleton({ height = 120 }: { height?: number }): ReactNode {
  return (
    <Card style={{ height }}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="70%" height={22} />
      <Skeleton width="50%" height={12} />
    </Card>
  );
}
