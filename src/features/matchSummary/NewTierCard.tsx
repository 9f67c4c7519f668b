import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RatingChange } from '@/api/generated';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TierBadge } from '@/components/TierBadge';

export function isPromotion(ratingChange: RatingChange | undefined): ratingChange is RatingChange {
  return ratingChange !== undefined && ratingChange.change > 0 && ratingChange.tierAfter !== ratingChange.tierBefore;
}

export function NewTierCard({ ratingChange: { tierBefore, tierAfter } }: { ratingChange: RatingChange }): ReactNode {
  const { t } = useTranslation(['matchSummary', 'common']);
  return (
    <Card tone="warning">
      <Row gap="md">
        <TierBadge tier={tierAfter} size={44} />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t('ratings.newTier', { tier: t(`common:tiers.${tierAfter}`) })}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {t('ratings.newTierMessage', { tier: t(`common:tiers.${tierBefore}`) })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
