import type { ReactNode } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The card's padding, and three lines with their gaps. */
const THREE_LINE_HEIGHT = 104;

export function CardSkeleton({ height = 120 }: { height?: number }): ReactNode {
  return (
    <Card style={{ height }}>
      <Skeleton width="35%" height={12} />
      {height >= THREE_LINE_HEIGHT && <Skeleton width="70%" height={22} />}
      <Skeleton width="50%" height={12} />
    </Card>
  );
}
