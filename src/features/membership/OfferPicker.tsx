import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Offer } from '@/services/billing';
import { createStyles, radii, spacing } from '@/theme';

type Props = { offers: Offer[]; selectedId: string | undefined; onSelect(offerId: string): void };

export function OfferPicker({ offers, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation('membership');
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={t('plans')} gap="md" align="stretch" isWrapping>
      {offers.map(({ id, price, period }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <Text variant="label">{t(`periods.${period}.name`)}</Text>
              <Icon name={isSelected ? 'check-circle' : 'circle-outline'} tone={isSelected ? 'primary' : 'muted'} />
            </Row>
            <Text variant="title" isTabular>
              {price}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`periods.${period}.billing`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  offer: {
    flexGrow: 1,
    minWidth: '45%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.highlight },
}));
