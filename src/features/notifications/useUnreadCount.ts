import { useQuery } from '@tanstack/react-query';

import { getUnreadCountOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useUnreadCount(): number {
  return useQuery(getUnreadCountOptions()).data?.count ?? 0;
}
