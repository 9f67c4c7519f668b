import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { type NewChallengeParams, NewChallengeScreen } from '@/features/challenges/NewChallengeScreen';

export default function NewChallengeRoute(): ReactElement {
  const params = useLocalSearchParams<NewChallengeParams>();
  return <NewChallengeScreen params={params} />;
}
