import type { Receipt } from '@/api/generated';
import type { Billing } from '@/services/billing';

import {
  clearOpenPurchase,
  deliverReceipts,
  type Delivery,
  getQueuedReceipts,
  hasOpenPurchase,
  queueReceipt,
  recordOpenPurchase,
} from './receiptQueue';

export type Outcome = 'joined' | 'restored' | 'queued' | 'cancelled' | 'pending' | 'error' | 'nothingToRestore';

type Buyer = { billing: Billing; accountId: string };

/** Returns false if the receipts stay queued. Rejects with the server's refusal if it accepted none of them. */
async function submitReceipts(accountId: string, receipts: Receipt[]): Promise<boolean> {
  await Promise.all(receipts.map((receipt) => queueReceipt(accountId, receipt)));
  const delivery = await deliverReceipts(accountId, receipts).catch(() => null);
  if (delivery && !delivery.isAccepted) throw delivery.refusal;
  return delivery !== null;
}

export async function purchaseOffer(buyer: Buyer, offerId: string, accountToken: string): Promise<Outcome> {
  const { billing, accountId } = buyer;
  const hadOpenPurchase = await hasOpenPurchase(accountId);
  await recordOpenPurchase(accountId);
  const result = await billing.purchase(offerId, accountToken);
  if (result.status === 'success') return (await submitReceipts(accountId, [result.receipt])) ? 'joined' : 'queued';
  if (result.status !== 'pending' && !hadOpenPurchase) await clearOpenPurchase(accountId);
  return result.status;
}

export async function restorePurchases({ billing, accountId }: Buyer): Promise<Outcome> {
  const receipts = await billing.restore();
  if (receipts.length === 0) return 'nothingToRestore';
  return (await submitReceipts(accountId, receipts)) ? 'restored' : 'queued';
}

/** Delivers the queued receipts or, without any, those of an open purchase that the store has since completed. */
export async function completePurchases({ billing, accountId }: Buyer): Promise<Delivery> {
  const queuedReceipts = await getQueuedReceipts(accountId);
  if (queuedReceipts.length > 0) return deliverReceipts(accountId, queuedReceipts);
  const receipts = (await hasOpenPurchase(accountId)) ? await billing.restore() : [];
  // A refusal here concerns an older purchase of the store account, which the user did not ask to restore.
  const { isAccepted } = await deliverReceipts(accountId, receipts);
  return { isAccepted };
}
