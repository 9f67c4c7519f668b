import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rating } from '@/api/generated';
import { ProgressBar } from '@/components/ProgressBar';

export function TierProgressBar({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const label = t('rating.progress', { tier: t(`common:tiers.${rating.tier}`) });
  return <ProgressBar progress={rating.tierProgress?.fraction ?? 1} label={label} />;
}
