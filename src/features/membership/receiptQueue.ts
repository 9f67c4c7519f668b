import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/api/errors';
import { type Receipt, redeemReceipt } from '@/api/generated';
import { zReceipt } from '@/api/generated/zod.gen';

/** The server's final answers. After any other failure the receipt stays queued. */
const REFUSAL_CODES = ['invalid_input', 'invalid_receipt', 'subscription_inactive', 'purchase_owned_by_other_account'];

/** How long a store may keep a purchase pending. */
const OPEN_PURCHASE_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

export type Delivery = { isAccepted: boolean; refusal?: ApiError };

function getReceiptKeyPrefix(accountId: string): string {
  return `membership.${accountId}.receipt.`;
}

function getReceiptKey(accountId: string, receipt: Receipt): string {
  return getReceiptKeyPrefix(accountId) + receipt.purchaseId;
}

function getOpenPurchaseKey(accountId: string): string {
  return `membership.${accountId}.openPurchase`;
}

export async function queueReceipt(accountId: string, receipt: Receipt): Promise<void> {
  await AsyncStorage.setItem(getReceiptKey(accountId, receipt), JSON.stringify(receipt));
}

export async function getQueuedReceipts(accountId: string): Promise<Receipt[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getReceiptKeyPrefix(accountId)));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, value]) => (value ? zReceipt.parse(JSON.parse(value)) : []));
}

/** Sends each receipt, and dequeues it once the server has answered. Rejects if the call should be retried. */
export async function deliverReceipts(accountId: string, receipts: Receipt[]): Promise<Delivery> {
  const delivery: Delivery = { isAccepted: false };
  for (const receipt of receipts) {
    try {
      await redeemReceipt({ body: receipt });
      delivery.isAccepted = true;
      await clearOpenPurchase(accountId);
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code))) throw error;
      delivery.refusal = error;
    }
    await AsyncStorage.removeItem(getReceiptKey(accountId, receipt));
  }
  return delivery;
}

/** An open purchase has started but has no receipt yet: it is pending, or the app was closed during payment. */
export async function recordOpenPurchase(accountId: string): Promise<void> {
  await AsyncStorage.setItem(getOpenPurchaseKey(accountId), String(Date.now()));
}

export async function clearOpenPurchase(accountId: string): Promise<void> {
  await AsyncStorage.removeItem(getOpenPurchaseKey(accountId));
}

export async function hasOpenPurchase(accountId: string): Promise<boolean> {
  const startTime = await AsyncStorage.getItem(getOpenPurchaseKey(accountId));
  return startTime !== null && Date.now() - Number(startTime) < OPEN_PURCHASE_LIFETIME_MS;
}
