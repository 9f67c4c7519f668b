import type { ReactNode } from 'react';

import { Text } from './Text';

/** A validation or save error beside its control. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;

  return (
    <Text role="alert" aria-live="polite" variant="bodySmall" tone="danger">
      {message}
    </Text>
  );
}
