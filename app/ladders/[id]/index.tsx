import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LadderChallengeList } from '@/features/challenges/LadderChallengeList';
import { LadderLoader } from '@/features/ladders/LadderLoader';
import { LadderScreen } from '@/features/ladders/LadderScreen';

export default function LadderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LadderLoader ladderId={id}>
      {(ladder) => (
        <LadderScreen
          ladder={ladder}
          renderChallenges={(header) => <LadderChallengeList ladderId={id} header={header} />}
        />
      )}
    </LadderLoader>
  );
}
