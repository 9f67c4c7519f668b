import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { IconButton } from '@/components/IconButton';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';

import { NotificationRow } from './NotificationRow';
import { useUnreadCount } from './useUnreadCount';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = usePagedQuery({ ...listNotificationsInfiniteOptions(), staleTime: 0 });
  const markRead = useMutation(markNotificationsReadMutation());
  const count = useUnreadCount();

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <QueryList
        query={query}
        isCard
        header={
          count > 0 && (
            <SectionHeader
              title={t('unreadCount', { count })}
              action={{ label: t('markAllRead'), onPress: () => markRead.mutate({ body: {} }) }}
            />
          )
        }
        keyExtractor={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<MessageCard icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
