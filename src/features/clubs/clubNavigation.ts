import { router } from 'expo-router';
import i18next from 'i18next';

import type { Club } from '@/api/generated';
import { showToast } from '@/components/Toast';

/** Replaces a joining screen with the club. */
export function openJoinedClub({ id, name }: Club): void {
  showToast(i18next.t('join.joined', { ns: 'clubs', name }));
  router.replace(`/clubs/${id}`);
}

export function returnToClubsTab(section?: string): void {
  router.dismissTo({ pathname: '/clubs', params: { section } });
}
