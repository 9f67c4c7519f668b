import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationPreferences } from '@/api/generated';
import { getNotificationPreferencesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  return useQuery({ ...getNotificationPreferencesOptions(), ...OFFLINE_CACHE });
}
