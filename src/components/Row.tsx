import type { ReactNode } from 'react';

import { Stack, type StackProps } from './Stack';

type RowProps = StackProps & { isWrapping?: boolean };

export function Row({ isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
