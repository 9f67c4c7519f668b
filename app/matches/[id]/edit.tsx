import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditResultScreen } from '@/features/editResult/EditResultScreen';

export default function EditResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditResultScreen matchId={id} />;
}
