import type { ReactNode } from 'react';

import type { Entrant } from '@/api/generated';
import { AvatarStack } from '@/components/AvatarStack';

export function EntrantAvatars({ entrant, size = 32 }: { entrant: Entrant; size?: number }): ReactNode {
  const people = entrant.players.map(({ displayName, userId, photoUrl }) => ({
    name: displayName,
    id: userId,
    photoUrl,
  }));
  return <AvatarStack people={people} size={size} maxCount={2} />;
}
