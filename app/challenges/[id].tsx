import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChallengeScreen } from '@/features/challenges/ChallengeScreen';

export default function ChallengeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChallengeScreen challengeId={id} />;
}
