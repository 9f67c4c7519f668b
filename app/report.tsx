import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen, type ReportSubject } from '@/features/moderation/ReportScreen';

export default function ReportRoute(): ReactElement {
  const subject = useLocalSearchParams<ReportSubject>();
  return <ReportScreen {...subject} />;
}
