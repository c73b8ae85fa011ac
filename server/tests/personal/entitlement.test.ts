import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Entitlement } from '../../src/entitlement/schemas.js';
import { DAY_MS } from '../../src/time.js';
import { signIn, subscribe, type Account } from '../support/accounts.js';
import { createOwner, createSharedHousehold, joinHousehold } from '../support/households.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const NEVER_SUBSCRIBED = { entitlement: 'free', entitlementExpiresAt: null, isPurchaser: false };

async function fetchEntitlement(account: Account): Promise<Entitlement> {
  const response = await account.api.get<Entitlement>('/entitlement');
  return response.body;
}

describe('a purchase', () => {
  it('makes the account premium until it expires', async () => {
    const account = await signIn(server);
    const { body } = await subscribe(server, account, { dayCount: 30 });

    server.clock.advance(30 * DAY_MS);

    const entitlementExpiresAt = server.clock.now().toISOString();
    expect(body).toEqual({ entitlement: 'premium', entitlementExpiresAt, isPurchaser: true });
    expect(await fetchEntitlement(account)).toEqual({ ...body, entitlement: 'free' });
  });

  it.each([
    { order: 'a renewal follows', dayCounts: [30, 60] },
    { order: 'an older receipt follows', dayCounts: [60, 30] },
  ])('lasts until the later expiry when $order', async ({ dayCounts }) => {
    const account = await signIn(server);
    const transactionId = randomUUID();
    for (const dayCount of dayCounts) {
      await subscribe(server, account, { transactionId, dayCount });
    }

    server.clock.advance(59 * DAY_MS);

    expect(await fetchEntitlement(account)).toMatchObject({ entitlement: 'premium' });
  });

  it('unlocks one of the accounts that submit it at once', async () => {
    const accounts = await Promise.all([signIn(server), signIn(server), signIn(server)]);
    const transactionId = randomUUID();

    const responses = await Promise.all(
      accounts.map((account) => subscribe(server, account, { transactionId })),
    );

    const entitlements = await Promise.all(accounts.map(fetchEntitlement));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(entitlements.filter(({ entitlement }) => entitlement === 'premium')).toHaveLength(1);
  });

  it('can be restored to a new account after its account is deleted', async () => {
    const [deleted, successor] = [await signIn(server), await signIn(server)];
    const transactionId = randomUUID();
    await subscribe(server, deleted, { transactionId });
    await deleted.api.delete('/account');

    const { body } = await subscribe(server, successor, { transactionId });

    expect(body.entitlement).toBe('premium');
  });

  it('cannot be stated by the client', async () => {
    const account = await signIn(server);

    const response = await account.api.post('/entitlement', {
      receipt: 'paid',
      entitlement: 'premium',
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
    expect(await fetchEntitlement(account)).toEqual(NEVER_SUBSCRIBED);
  });
});

describe('a subscription', () => {
  it('unlocks the household that its purchaser joins', async () => {
    const [owner, purchaser] = [await createOwner(server), await signIn(server)];
    await subscribe(server, purchaser);

    await joinHousehold(owner, purchaser);

    expect(await fetchEntitlement(owner)).toMatchObject({
      entitlement: 'premium',
      isPurchaser: false,
    });
  });

  it('leaves the household with its purchaser', async () => {
    const { owner, member } = await createSharedHousehold(server);
    await subscribe(server, member);

    await member.api.delete(`/household/members/${member.user.id}`);

    expect(await fetchEntitlement(owner)).toEqual(NEVER_SUBSCRIBED);
    expect(await fetchEntitlement(member)).toMatchObject({ entitlement: 'premium' });
  });

  it("marks its purchaser also when another member's lasts longer", async () => {
    const { owner, member } = await createSharedHousehold(server);
    await subscribe(server, owner, { dayCount: 365 });

    const { body } = await subscribe(server, member, { dayCount: 30 });

    expect(body.isPurchaser).toBe(true);
  });
});
