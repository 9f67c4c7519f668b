import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsLargeText, useTheme } from '@/theme';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

/** A problem with a match, with the ways out as `children`. */
export function IssueCard({ icon, title, message, children }: Props): ReactNode {
  const { colors } = useTheme();
  const hasIcon = !useIsLargeText();
  return (
    <Card edgeColor={colors.dangerText}>
      <Row gap="md">
        {hasIcon && <IconTile icon={icon} tone="danger" />}
        <Text role="heading" variant="bodyStrong" isFlexible>
          {title}
        </Text>
      </Row>
      <Text variant="bodySmall" tone="muted">
        {message}
      </Text>
      {children}
    </Card>
  );
}
