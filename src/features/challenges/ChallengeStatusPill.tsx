import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeStatus } from '@/api/generated';
import { StatusPill } from '@/components/StatusPill';

const TONES: Partial<Record<ChallengeStatus, 'warning' | 'primary'>> = {
  pending: 'warning',
  accepted: 'primary',
  played: 'primary',
};

export function ChallengeStatusPill({ status }: { status: ChallengeStatus }): ReactNode {
  const { t } = useTranslation('challenges');
  return <StatusPill label={t(`statuses.${status}`)} tone={TONES[status] ?? 'neutral'} />;
}
