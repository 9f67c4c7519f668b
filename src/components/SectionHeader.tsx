import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '@/theme';

import { Button, type ButtonAction } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

type SectionHeaderProps = { title: string; icon?: IconSource; action?: ButtonAction };

export function SectionHeader({ title, icon, action }: SectionHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Row isWrapping={isLargeText} gap={isLargeText ? 'none' : 'md'} style={styles.header}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a heading closer to its own section than to the previous one.
  header: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', marginBottom: -spacing.sm },
  title: { flexGrow: 1 },
});
