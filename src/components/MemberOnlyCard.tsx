import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

type MemberOnlyCardProps = { title: string; message: string; icon?: IconName };

/** Stands in for a members' extra: what it is, and how to get it. */
export function MemberOnlyCard({ title, message, icon = 'lock-outline' }: MemberOnlyCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <Row gap="md" isWrapping={isLargeText}>
        {!isLargeText && <IconTile icon={icon} />}
        <Text role="heading" variant="bodyStrong" isFlexible style={isLargeText && { minWidth: '100%' }}>
          {title}
        </Text>
        <StatusPill tone="accent" icon="star" label={t('memberOnly.badge')} />
      </Row>
      <Text variant="bodySmall" tone="muted">
        {message}
      </Text>
      <Button variant="secondary" label={t('memberOnly.action')} onPress={() => router.push('/membership')} />
    </Card>
  );
}
