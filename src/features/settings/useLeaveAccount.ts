import { router } from 'expo-router';

import { useSession } from '@/session/SessionProvider';

/** Returns a function that ends the session on this device, so that the next user starts on Home. */
export function useLeaveAccount(): () => Promise<void> {
  const { endSession } = useSession();
  return () => {
    router.dismissTo('/');
    return endSession();
  };
}
