import axios from 'axios';

import type { Receipt } from '@/api/generated';
import type { Billing } from '@/services/billing';
import { createFakeBilling } from '@test/fakeBilling';

const FAILURE_OUTCOMES = ['cancelled', 'pending', 'error'] as const;

/** Buys from the development server's stand-in store. In a browser, `?purchase=pending` scripts the first outcome. */
export function createDevBilling(apiUrl: string, queryString: string): Billing {
  const requestedOutcome = new URLSearchParams(queryString).get('purchase');
  return createFakeBilling({
    outcomes: FAILURE_OUTCOMES.filter((outcome) => outcome === requestedOutcome),
    async createReceipt({ id, period }, accountToken) {
      const { data } = await axios.post<Receipt>(`${apiUrl}/dev/store/purchases`, {
        productId: id,
        period,
        accountToken,
      });
      return data;
    },
  });
}
