import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { MembershipStatus } from '@/api/generated';
import { INLINE_ERROR } from '@/api/queryClient';
import type { Billing, Offer } from '@/services/billing';
import { useCurrentUser } from '@/session/currentUser';

import { type Outcome, purchaseOffer, restorePurchases } from './purchases';
import { getQueuedReceipts } from './receiptQueue';

type Action = { type: 'purchase' | 'restore'; run(): Promise<Outcome> };

export type Checkout = {
  offersQuery: UseQueryResult<Offer[]>;
  selectedOffer: Offer | undefined;
  selectOffer(offerId: string): void;
  /** The action in progress, and the result of the last one. */
  runningAction: Action['type'] | undefined;
  outcome: Outcome | Error | undefined;
  /** Undefined while the action is not on offer. */
  purchase: (() => void) | undefined;
  restore: (() => void) | undefined;
};

/** A queued receipt outlives the screen, so the stored queue decides whether the outcome is `queued`. */
function getOutcome(
  lastOutcome: Checkout['outcome'],
  hasQueuedReceipt: boolean,
  isMember: boolean,
): Checkout['outcome'] {
  if (hasQueuedReceipt && !isMember) return 'queued';
  const isResolved = lastOutcome === 'queued' || (lastOutcome === 'pending' && isMember);
  return isResolved ? undefined : lastOutcome;
}

export function useCheckout(billing: Billing | null, status: MembershipStatus | undefined): Checkout {
  const accountId = useCurrentUser().id;
  const [selectedId, selectOffer] = useState<string>();
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: billing ? () => billing.getOffers() : skipToken });
  const { data: queuedReceipts = [] } = useQuery({
    queryKey: ['queuedReceipts', accountId],
    queryFn: () => getQueuedReceipts(accountId),
  });
  const mutation = useMutation({ ...INLINE_ERROR, mutationFn: ({ run }: Action) => run() });

  const selectedOffer = offersQuery.data?.find(({ id }) => id === selectedId) ?? offersQuery.data?.[0];
  const outcome = getOutcome(mutation.error ?? mutation.data, queuedReceipts.length > 0, status?.isMember ?? false);
  const isAwaitingReceipt = outcome === 'queued' || outcome === 'pending';
  const buyer = billing && { billing, accountId };
  const canPurchase = buyer && selectedOffer && status && !status.isMember && !isAwaitingReceipt;

  return {
    offersQuery,
    selectedOffer,
    selectOffer,
    runningAction: mutation.isPending ? mutation.variables.type : undefined,
    outcome,
    purchase: canPurchase
      ? () =>
          mutation.mutate({ type: 'purchase', run: () => purchaseOffer(buyer, selectedOffer.id, status.accountToken) })
      : undefined,
    restore: buyer ? () => mutation.mutate({ type: 'restore', run: () => restorePurchases(buyer) }) : undefined,
  };
}
