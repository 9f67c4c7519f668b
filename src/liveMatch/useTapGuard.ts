import { useState } from 'react';

import { createTapGuard } from '@/scoring';

/** Returns a function that runs an action, unless the call comes from the second tap of an accidental double tap. */
export function useTapGuard(): (action: () => void) => void {
  const [acceptTap] = useState(createTapGuard);

  return (action) => {
    if (acceptTap(Date.now())) action();
  };
}
