import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewMatchScreen } from '@/features/newMatch/NewMatchScreen';
import { RematchScreen } from '@/features/newMatch/RematchScreen';
import type { NewMatchParams } from '@/features/newMatch/useInitialDraft';

export default function NewMatchRoute(): ReactNode {
  const { rematchOf, ...params } = useLocalSearchParams<NewMatchParams & { rematchOf?: string }>();
  return rematchOf ? <RematchScreen matchId={rematchOf} params={params} /> : <NewMatchScreen params={params} />;
}
