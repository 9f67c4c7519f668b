import { useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';

/** Returns a mutation's `onError`. A 409 means that the result on screen is out of date, so it is fetched again. */
export function useRefetchOnConflict(): (error: unknown) => void {
  const queryClient = useQueryClient();
  return (error) => {
    if (error instanceof ApiError && error.status === 409) void queryClient.invalidateQueries();
  };
}
