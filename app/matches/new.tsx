import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewMatchScreen, type NewMatchScreenProps } from '@/features/newMatch/NewMatchScreen';
import { RematchScreen } from '@/features/newMatch/RematchScreen';
import type { NewMatchParams } from '@/features/newMatch/useInitialDraft';
import { WinProbability } from '@/features/profile/WinProbability';

export default function NewMatchRoute(): ReactNode {
  const { rematchOf, ...params } = useLocalSearchParams<NewMatchParams & { rematchOf?: string }>();
  const props: NewMatchScreenProps = { params, renderPreview: (setup) => <WinProbability {...setup} /> };
  return rematchOf ? <RematchScreen matchId={rematchOf} {...props} /> : <NewMatchScreen {...props} />;
}
