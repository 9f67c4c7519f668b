import type { Tournament } from '@/api/generated';
import { useServices } from '@/services/context';

/** Null while the public link is off. */
export function usePublicUrl({ publicToken }: Tournament): string | null {
  const { apiUrl } = useServices();
  return publicToken === null ? null : `${apiUrl}/t/${publicToken}`;
}
