import { createContext, use } from 'react';

import type { Me } from '@/api/generated';

export const CurrentUserContext = createContext<Me | null>(null);

/** The signed-in user, from the offline cache until the server answers. */
export function useCurrentUser(): Me {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext provider');
  return user;
}
