import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api/generated';
import { markNotificationsReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatTimeFromNow } from '@/format/dates';

import { getNotificationIcon, getSubjectHref } from './subjects';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation('notifications');
  const { meta, ...options } = markNotificationsReadMutation();
  // A failure only leaves the row unread, so it needs no toast over the subject's screen.
  const markRead = useMutation({ ...options, meta: { ...meta, ...INLINE_ERROR.meta } });
  const { id, title, body, createdAt, isRead } = notification;
  const href = getSubjectHref(notification);
  const age = formatTimeFromNow(createdAt);

  function openNotification(): void {
    if (!isRead) markRead.mutate({ body: { ids: [id] } });
    if (href) router.push(href);
  }

  return (
    <ListRow
      icon={getNotificationIcon(notification)}
      title={title}
      subtitle={
        <>
          <Text variant="bodySmall" tone={isRead ? 'muted' : 'default'}>
            {body}
          </Text>
          <Text variant={isRead ? 'caption' : 'captionStrong'} tone={isRead ? 'muted' : 'primary'}>
            {isRead ? age : t('unreadSince', { age })}
          </Text>
        </>
      }
      isHighlighted={!isRead}
      hasChevron={false}
      onPress={href || !isRead ? openNotification : undefined}
    />
  );
}
