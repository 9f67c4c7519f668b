import type { Receipt } from '@/api/generated';

/** `price` is the store's own text in the user's currency, such as "£2.99". */
export type Offer = { id: string; price: string; period: 'month' | 'year' };

/** `pending` awaits a parent's approval or a slow payment method. Its receipt appears later in `restore()`. */
export type PurchaseResult = { status: 'success'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'error' };

/** The app store's billing on this device. */
export type Billing = {
  getOffers(): Promise<Offer[]>;
  /** `accountToken` must reach the store as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
  purchase(offerId: string, accountToken: string): Promise<PurchaseResult>;
  /** Returns the store account's current purchases. It also runs in the background, so it must not prompt. */
  restore(): Promise<Receipt[]>;
};
