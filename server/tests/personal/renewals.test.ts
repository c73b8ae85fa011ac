import { afterEach, expect, it, vi } from 'vitest';
import type { Entitlement } from '../../src/entitlement/schemas.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { subscribe, type Account } from '../support/accounts.js';
import { createSharedHousehold } from '../support/households.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const PERIOD_MS = 30 * DAY_MS;

async function fetchEntitlement(account: Account): Promise<Entitlement> {
  return (await account.api.get<Entitlement>('/entitlement')).body;
}

/** The purchaser subscribes for 30 days and sends no further request. */
async function createCaregiver() {
  const { owner, member } = await createSharedHousehold(server);
  await subscribe(server, owner, { transactionId: owner.user.id, dayCount: 30 });
  const renewal = {
    transactionId: `fake:${owner.user.id}`,
    expiresAt: addMilliseconds(server.clock.now(), 2 * PERIOD_MS),
  };
  return {
    caregiver: member,
    renewal,
    verifyReceipt: vi.spyOn(server.receiptVerifier, 'verifyReceipt'),
  };
}

afterEach(() => {
  vi.restoreAllMocks();
});

it.each([
  { time: 'on the last day', elapsedMs: PERIOD_MS - HOUR_MS },
  { time: 'at the expiry', elapsedMs: PERIOD_MS },
  { time: 'a week after the expiry', elapsedMs: PERIOD_MS + 7 * DAY_MS },
])('gives a caregiver the renewed period $time', async ({ elapsedMs }) => {
  const { caregiver, renewal, verifyReceipt } = await createCaregiver();
  verifyReceipt.mockResolvedValue(renewal);

  server.clock.advance(elapsedMs);

  expect(await fetchEntitlement(caregiver)).toEqual({
    entitlement: 'premium',
    entitlementExpiresAt: renewal.expiresAt.toISOString(),
    isPurchaser: false,
  });
});

it('applies a renewal to the overview', async () => {
  const { caregiver, renewal, verifyReceipt } = await createCaregiver();
  verifyReceipt.mockResolvedValue(renewal);

  server.clock.advance(PERIOD_MS);

  expect((await caregiver.api.get('/overview')).body).toMatchObject({
    entitlement: { entitlementExpiresAt: renewal.expiresAt.toISOString() },
  });
});

it('ends access when the store no longer confirms the receipt', async () => {
  const { caregiver, verifyReceipt } = await createCaregiver();
  verifyReceipt.mockResolvedValue(null);

  server.clock.advance(PERIOD_MS);

  expect(await fetchEntitlement(caregiver)).toMatchObject({ entitlement: 'free' });
});

it.each([
  { dayCount: 2, expected: 'premium' },
  { dayCount: 3, expected: 'free' },
])(
  'is $expected $dayCount days after the expiry with the store unreachable',
  async ({ dayCount, expected }) => {
    const { caregiver, verifyReceipt } = await createCaregiver();
    verifyReceipt.mockRejectedValue(new Error('ECONNREFUSED'));

    server.clock.advance(PERIOD_MS + dayCount * DAY_MS);

    expect(await fetchEntitlement(caregiver)).toMatchObject({ entitlement: expected });
  },
);

it('asks again at the expiry, however recent the last check', async () => {
  const { caregiver, verifyReceipt } = await createCaregiver();
  server.clock.advance(PERIOD_MS - MINUTE_MS);
  await fetchEntitlement(caregiver);

  server.clock.advance(MINUTE_MS);
  await fetchEntitlement(caregiver);

  expect(verifyReceipt).toHaveBeenCalledTimes(2);
});

it('asks the store once for concurrent requests', async () => {
  const { caregiver, verifyReceipt } = await createCaregiver();
  server.clock.advance(PERIOD_MS);

  await Promise.all([caregiver, caregiver, caregiver].map(fetchEntitlement));

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

it('does not ask the store in the middle of a period', async () => {
  const { caregiver, verifyReceipt } = await createCaregiver();
  server.clock.advance(15 * DAY_MS);

  await fetchEntitlement(caregiver);

  expect(verifyReceipt).not.toHaveBeenCalled();
});

it('ends a subscription without a stored receipt at its expiry', async () => {
  const { caregiver, renewal } = await createCaregiver();
  await server.pool.query(
    `UPDATE subscriptions
     SET receipt = NULL, checked_at = NULL, verified_at = NULL
     WHERE transaction_id = $1`,
    [renewal.transactionId],
  );

  server.clock.advance(PERIOD_MS);

  expect(await fetchEntitlement(caregiver)).toMatchObject({ entitlement: 'free' });
});
