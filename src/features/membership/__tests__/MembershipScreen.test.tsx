import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { MembershipStatus, Receipt } from '@/api/generated';
import type { Billing } from '@/services/billing';
import { createFakeBilling } from '@test/fakeBilling';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';

const ACCOUNT_TOKEN = '7d7e1c58-3a51-4b8e-9f0c-0f2f6f1f8a11';
const RECEIPT: Receipt = { store: 'appStore', purchaseId: '1001' };
const JOIN_BUTTON = 'Join for £24.99 a year';
const MEMBER_HEADING = 'You’re a member';
const MAX_RETRY_DELAY_MS = 60_000;

/** Set `store.failure` to make the receipt route fail. */
async function openMembership(billing: Billing | null, initialStatus: Partial<MembershipStatus> = {}) {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya' });
  const status = {
    isMember: false,
    memberUntil: null,
    store: null,
    willRenew: false,
    accountToken: ACCOUNT_TOKEN,
    ...initialStatus,
  };
  const store: { failure: [number, string] | null } = { failure: null };
  server.addRoute('GET', '/membership', () => ({ body: status }));
  server.addRoute('POST', '/membership/receipt', () => {
    if (store.failure) return buildErrorReply(...store.failure);
    const purchase = { isMember: true, memberUntil: '2099-03-04T12:00:00Z', store: 'appStore', willRenew: true };
    return { body: Object.assign(status, purchase) };
  });
  const launch = (url: string) => renderApp({ server, user, url, services: { billing } });
  await launch('/membership');
  await advanceTime(100);

  return {
    store,
    getSentReceipts: () => server.requests.filter(({ path }) => path === '/membership/receipt').map(({ body }) => body),
    async restart(url: string) {
      screen.unmount();
      await launch(url);
      await advanceTime(100);
    },
  };
}

test('buying the selected offer attaches the account token and unlocks the membership', async () => {
  const createReceipt = jest.fn(async () => RECEIPT);
  const { getSentReceipts } = await openMembership(createFakeBilling({ createReceipt }));

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Join for £2.99 a month');

  expect(createReceipt).toHaveBeenCalledWith(expect.objectContaining({ id: 'membership.monthly' }), ACCOUNT_TOKEN);
  expect(getSentReceipts()).toEqual([RECEIPT]);
  expect(screen.getByText('Your membership renews on 4 Mar 2099.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Join/ })).toBeNull();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['error', /The store couldn’t complete your purchase/],
] as const)('a purchase that ends as %s says so and can be tried again', async (outcome, message) => {
  const { getSentReceipts } = await openMembership(createFakeBilling({ outcomes: [outcome] }));

  await pressButton(JOIN_BUTTON);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSentReceipts()).toEqual([]);
  await pressButton(JOIN_BUTTON);
  expect(screen.getByText(MEMBER_HEADING)).toBeOnTheScreen();
});

test('a pending purchase is completed at the next launch after its approval', async () => {
  const receipts: Receipt[] = [];
  const { restart, getSentReceipts } = await openMembership(createFakeBilling({ outcomes: ['pending'], receipts }));
  await pressButton(JOIN_BUTTON);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  receipts.push(RECEIPT);
  await restart('/');

  expect(getSentReceipts()).toEqual([RECEIPT]);
});

test('a receipt is retried until the server accepts it, and the user cannot pay twice meanwhile', async () => {
  const { store } = await openMembership(createFakeBilling());
  store.failure = [503, 'store_unavailable'];
  await pressButton(JOIN_BUTTON);
  await advanceTime(10 * MAX_RETRY_DELAY_MS);
  expect(screen.getByText(/Your purchase is saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: JOIN_BUTTON })).toBeNull();

  store.failure = null;
  await advanceTime(MAX_RETRY_DELAY_MS + 100);

  expect(screen.getByText(MEMBER_HEADING)).toBeOnTheScreen();
  expect(screen.queryByText(/Your purchase is saved/)).toBeNull();
});

test('after a restart, a queued receipt still prevents a second payment', async () => {
  const { store, restart } = await openMembership(createFakeBilling());
  store.failure = [503, 'store_unavailable'];
  await pressButton(JOIN_BUTTON);

  await restart('/membership');

  expect(screen.getByText(/Your purchase is saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: JOIN_BUTTON })).toBeNull();
});

test('once a queued receipt is refused, the offers return', async () => {
  const { store } = await openMembership(createFakeBilling());
  store.failure = [503, 'store_unavailable'];
  await pressButton(JOIN_BUTTON);

  store.failure = [400, 'subscription_inactive'];
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(screen.queryByText(/Your purchase is saved/)).toBeNull();
  expect(screen.getByRole('button', { name: JOIN_BUTTON })).toBeOnTheScreen();
});

test('a queued receipt survives a restart, and is sent once', async () => {
  const billing = { ...createFakeBilling(), restore: async () => [] };
  const { store, restart, getSentReceipts } = await openMembership(billing);
  store.failure = [503, 'store_unavailable'];
  await pressButton(JOIN_BUTTON);
  const failedRequestCount = getSentReceipts().length;

  store.failure = null;
  await restart('/');
  await restart('/membership');

  expect(screen.getByText(MEMBER_HEADING)).toBeOnTheScreen();
  expect(getSentReceipts()).toHaveLength(failedRequestCount + 1);
});

test('restoring sends the store account’s receipt', async () => {
  await openMembership(createFakeBilling({ receipts: [RECEIPT] }));

  await pressButton('Restore purchase');

  expect(screen.getByText('Your membership is restored.')).toBeOnTheScreen();
  expect(screen.getByText(MEMBER_HEADING)).toBeOnTheScreen();
});

test('restoring with no purchase says so', async () => {
  await openMembership(createFakeBilling());

  await pressButton('Restore purchase');

  expect(screen.getByText('There’s no membership on this store account.')).toBeOnTheScreen();
});

test('a refused receipt shows the reason and is not retried', async () => {
  const { store, restart, getSentReceipts } = await openMembership(createFakeBilling({ receipts: [RECEIPT] }));
  store.failure = [409, 'purchase_owned_by_other_account'];

  await pressButton('Restore purchase');

  expect(screen.getByText(/belongs to another Rallybook account/)).toBeOnTheScreen();
  await restart('/');
  expect(getSentReceipts()).toHaveLength(1);
});

test('without a store adapter, the screen shows no price', async () => {
  await openMembership(null);

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/£|Restore|Join/)).toBeNull();
});

test('a lapsed member is told that their data is kept', async () => {
  await openMembership(createFakeBilling(), { memberUntil: '2020-03-04T12:00:00Z', store: 'appStore' });

  expect(screen.getByText(/It ended on 4 Mar 2020.*kept/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: JOIN_BUTTON })).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://api.rallybook.test/terms'],
  ['Privacy policy', 'https://api.rallybook.test/privacy'],
])('%s opens the server’s page', async (name, url) => {
  await openMembership(null);

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
