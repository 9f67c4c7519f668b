import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { TierBadge } from '@/components/TierBadge';
import { type Tier, TIERS } from '@/theme';

/** All seven tiers, with `tier` enlarged and those above it faded. */
export function TierLadder({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation('profile');
  const currentIndex = TIERS.indexOf(tier);
  const label = t('rating.ladder', { position: currentIndex + 1, count: TIERS.length });

  return (
    <Row accessible role="img" aria-label={label} justify="space-between">
      {TIERS.map((ladderTier, index) => (
        <TierBadge
          key={ladderTier}
          tier={ladderTier}
          size={index === currentIndex ? 36 : 24}
          isLocked={index > currentIndex}
        />
      ))}
    </Row>
  );
}
