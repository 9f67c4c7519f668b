import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ControlLabel } from './ControlLabel';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Row';

type StepperProps = {
  label: string;
  icon?: IconName;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  label,
  icon,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={icon}
      title={label}
      control={
        <Row gap="none">
          <IconButton
            icon="minus"
            variant="tint"
            label={t('stepper.decrease', { label })}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <ControlLabel aria-live="polite" variant="bodyStrong" align="center" isTabular style={styles.value}>
            {formatValue(value)}
          </ControlLabel>
          <IconButton
            icon="plus"
            variant="tint"
            label={t('stepper.increase', { label })}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, paddingHorizontal: spacing.xs } });
