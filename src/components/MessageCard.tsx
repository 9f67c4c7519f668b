import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

type MessageCardProps = {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: 'primary' | 'danger' | 'warning';
  action?: ButtonAction;
};

/** An empty or error state, with at most one action. */
export function MessageCard({ icon, title, message, tone, action }: MessageCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={56} />}
      <Stack gap="xs">
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
});
