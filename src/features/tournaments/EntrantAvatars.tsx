import type { ReactNode } from 'react';

import type { Entrant } from '@/api/generated';
import { AvatarStack } from '@/components/AvatarStack';

type Props = { entrant: Entrant; size?: number; ringColor?: string };

export function EntrantAvatars({ entrant, size = 32, ringColor }: Props): ReactNode {
  const people = entrant.players.map(({ displayName, userId, photoUrl }) => ({
    name: displayName,
    id: userId,
    photoUrl,
  }));
  return <AvatarStack people={people} size={size} maxCount={2} ringColor={ringColor} />;
}
