import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useFriendRequests } from './FriendRequests';

/** Opens Friends from a header, with a count of the requests to answer. */
export function FriendsButton(): ReactNode {
  const { t } = useTranslation('friends');
  const { data: requests } = useFriendRequests();
  return (
    <IconButton
      icon="account-multiple-outline"
      label={t('title')}
      badgeCount={requests?.filter((request) => request.isIncoming).length}
      onPress={() => router.push('/friends')}
    />
  );
}
