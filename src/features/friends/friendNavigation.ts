import { router } from 'expo-router';
import i18next from 'i18next';

import type { Person } from '@/api/generated';
import { showToast } from '@/components/Toast';

export function openFriendsAfterAdding({ displayName }: Person): void {
  showToast(i18next.t('add.added', { ns: 'friends', name: displayName }));
  router.dismissTo('/friends');
}
