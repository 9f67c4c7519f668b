import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services/context';
import { useCurrentUser } from '@/session/currentUser';

import { completePurchases } from './purchases';

const QUERY_KEY = 'purchaseCompletion';
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Finishes purchases whose receipt has not reached the server. As a query, it runs at launch, after each mutation, on
 * reconnect and on foreground, and retries with backoff until the server answers.
 */
export function PurchaseCompletion(): null {
  const { t } = useTranslation('membership');
  const queryClient = useQueryClient();
  const { billing } = useServices();
  const accountId = useCurrentUser().id;

  async function runCompletion(): Promise<null> {
    if (!billing) return null;
    const { isAccepted, refusal } = await completePurchases({ billing, accountId });
    if (!isAccepted && !refusal) return null;
    if (isAccepted) showToast(t('outcomes.joined'));
    else showToast(getErrorMessage(refusal), 'error');
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== QUERY_KEY });
    return null;
  }

  useQuery({
    queryKey: [QUERY_KEY],
    queryFn: runCompletion,
    staleTime: 0,
    retry: true,
    retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });
  return null;
}
