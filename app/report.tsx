import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportScreen, type ReportSubject } from '@/features/moderation/ReportScreen';

export default function ReportRoute(): ReactNode {
  const subject = useLocalSearchParams<ReportSubject>();
  return <ReportScreen {...subject} />;
}
