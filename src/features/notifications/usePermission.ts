import { useMutation, useQuery } from '@tanstack/react-query';

import { INLINE_ERROR } from '@/api/queryClient';
import { useServices } from '@/services/context';
import type { NotificationPermission } from '@/services/notifications';

type PermissionState = { permission: NotificationPermission | undefined; requestPermission(): void };

/** The permission is read again on each return to the app, since it can change in the phone's settings. */
export function usePermission(): PermissionState {
  const { notifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  const { mutate } = useMutation({ mutationFn: () => notifications.requestPermission(), ...INLINE_ERROR });
  return { permission, requestPermission: mutate };
}
