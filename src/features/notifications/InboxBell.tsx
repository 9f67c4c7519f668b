import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useUnreadCount } from './useUnreadCount';

export function InboxBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('bellUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
