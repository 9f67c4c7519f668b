import type { Receipt } from '@/api/generated';
import type { Billing, Offer, PurchaseResult } from '@/services/billing';

const OFFERS: Offer[] = [
  { id: 'membership.yearly', price: '£24.99', period: 'year' },
  { id: 'membership.monthly', price: '£2.99', period: 'month' },
];

type Options = {
  /** The outcomes of the next purchases, in order. Once they run out, each purchase succeeds. */
  outcomes?: PurchaseResult['status'][];
  /** The store account's purchases. A successful purchase is appended to this array. */
  receipts?: Receipt[];
  createReceipt?(offer: Offer, accountToken: string): Promise<Receipt>;
};

async function createLocalReceipt(offer: Offer): Promise<Receipt> {
  return { store: 'appStore', purchaseId: offer.id };
}

export function createFakeBilling(options: Options = {}): Billing {
  const { outcomes = [], receipts = [], createReceipt = createLocalReceipt } = options;
  return {
    getOffers: async () => OFFERS,
    async purchase(offerId, accountToken) {
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer) throw new Error(`offerId ${offerId} is not on offer`);
      const status = outcomes.shift() ?? 'success';
      if (status !== 'success') return { status };
      const receipt = await createReceipt(offer, accountToken);
      receipts.push(receipt);
      return { status, receipt };
    },
    restore: async () => [...receipts],
  };
}
