import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

/** `change` counts positions gained. */
export function PositionChange({ change }: { change: number }): ReactNode {
  const { t } = useTranslation('ladders');
  if (change === 0) return null;
  const count = Math.abs(change);
  const tone = change > 0 ? 'primary' : 'muted';
  return (
    <View accessible role="img" aria-label={t(change > 0 ? 'positions.up' : 'positions.down', { count })}>
      <Row gap="xs">
        <Icon name={change > 0 ? 'triangle' : 'triangle-down'} size={10} tone={tone} />
        <Text variant="label" tone={tone} isTabular>
          {count}
        </Text>
      </Row>
    </View>
  );
}
