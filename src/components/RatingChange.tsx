import type { ReactNode } from 'react';

import { formatSigned } from '@/format/numbers';
import type { TextVariant } from '@/theme';

import { Text } from './Text';

type RatingChangeProps = { change: number; variant?: TextVariant };

export function RatingChange({ change, variant = 'label' }: RatingChangeProps): ReactNode {
  const signTone = change > 0 ? 'primary' : 'danger';

  return (
    <Text variant={variant} tone={Math.round(change) === 0 ? 'muted' : signTone} isTabular>
      {formatSigned(change)}
    </Text>
  );
}
