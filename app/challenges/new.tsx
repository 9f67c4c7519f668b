import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type NewChallengeParams, NewChallengeScreen } from '@/features/challenges/NewChallengeScreen';

export default function NewChallengeRoute(): ReactNode {
  const params = useLocalSearchParams<NewChallengeParams>();
  return <NewChallengeScreen params={params} />;
}
