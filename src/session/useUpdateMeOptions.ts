import { useQueryClient } from '@tanstack/react-query';

import { getMeQueryKey, updateMeMutation } from '@/api/generated/@tanstack/react-query.gen';

/** The options of a mutation that changes the signed-in user, and shows the reply without waiting for a refetch. */
export function useUpdateMeOptions(): ReturnType<typeof updateMeMutation> {
  const queryClient = useQueryClient();
  return { ...updateMeMutation(), onSuccess: (user) => queryClient.setQueryData(getMeQueryKey(), user) };
}
