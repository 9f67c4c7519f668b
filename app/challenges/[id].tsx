import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChallengeScreen } from '@/features/challenges/ChallengeScreen';

export default function ChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChallengeScreen challengeId={id} />;
}
