import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { ListCard } from './ListCard';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <Stack gap="sm" isFlexible>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={12} />
            <Skeleton width="30%" height={10} />
          </Stack>
          <Skeleton width={40} height={14} />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
