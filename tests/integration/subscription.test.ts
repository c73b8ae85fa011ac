import { randomUUID } from 'node:crypto';
import { listContent } from '@/services/contentService';
import {
  getSubscription,
  submitReceipt,
  submitRenewalReceipt,
} from '@/services/entitlementService';
import { leaveHousehold } from '@/services/householdService';
import type { Session } from '@/services/session';
import { NOW } from '@tests/support/factories';
import { dropRequest, respondWithError } from '@tests/support/testNetwork';
import { createDevice, createMember } from './devices';

function buildReceipt(): string {
  const expiresAt = '2099-01-01T00:00:00.000Z';
  return JSON.stringify({
    store: 'fake',
    transactionId: randomUUID(),
    planId: 'yearly',
    expiresAt,
  });
}

async function countLockedRecipes(session: Session): Promise<number | undefined> {
  const recipes = await listContent(session, 'recipes');
  return recipes?.filter((recipe) => recipe.steps === null).length;
}

describe('a receipt', () => {
  it('resolves as accepted with the premium bodies downloaded', async () => {
    const { session } = await createDevice().signIn();
    const lockedCountBefore = await countLockedRecipes(session);

    expect(await submitReceipt(session, buildReceipt())).toEqual({ status: 'accepted' });
    expect(await getSubscription(session, NOW)).toMatchObject({
      isPremium: true,
      isPurchaser: true,
    });
    expect(lockedCountBefore).toBeGreaterThan(0);
    expect(await countLockedRecipes(session)).toBe(0);
  });

  it('survives a server failure and a restart, and is sent by the next sync', async () => {
    const device = await createDevice().signIn();
    device.network.intercept('POST /entitlement', respondWithError(503));
    const result = await submitReceipt(device.session, buildReceipt());

    await device.restart();
    await device.sync('full');

    expect(result).toEqual({ status: 'pending' });
    expect(await getSubscription(device.session, NOW)).toMatchObject({ isPremium: true });
  });

  it('reports a rejection that arrives in a later sync', async () => {
    const receipt = buildReceipt();
    await submitReceipt((await createDevice().signIn()).session, receipt);
    const device = await createDevice().signIn();
    device.network.intercept('POST /entitlement', dropRequest);
    await submitReceipt(device.session, receipt);

    await device.sync('full');

    expect(await getSubscription(device.session, NOW)).toMatchObject({
      isPremium: false,
      latestReceipt: { status: 'refused', error: { code: 'receipt_already_used' } },
    });
  });

  it('is sent as a renewal only the first time', async () => {
    const { session, network } = await createDevice().signIn();
    const receipt = buildReceipt();

    await submitRenewalReceipt(session, receipt);

    expect(await getSubscription(session, NOW)).toMatchObject({ isPremium: true });
    expect(await network.recordRoutes(() => submitRenewalReceipt(session, receipt))).toEqual([]);
  });
});

describe('a change of entitlement', () => {
  it('keeps the cached recipes until their replacement arrives', async () => {
    const device = await createDevice().signIn();
    const freeRecipes = await listContent(device.session, 'recipes');
    device.network.intercept('GET /content/recipes', dropRequest);
    await submitReceipt(device.session, buildReceipt());

    await device.restart();
    const recipesAfterFailure = await listContent(device.session, 'recipes');
    await device.sync('full');

    expect(recipesAfterFailure).toEqual(freeRecipes);
    expect(await countLockedRecipes(device.session)).toBe(0);
  });

  it('removes the premium bodies from a member who leaves a subscribed household', async () => {
    const owner = await createDevice().signIn();
    await submitReceipt(owner.session, buildReceipt());
    const { session } = await createMember(owner);
    const lockedCountAsMember = await countLockedRecipes(session);

    await leaveHousehold(session);

    expect(lockedCountAsMember).toBe(0);
    expect(await countLockedRecipes(session)).toBeGreaterThan(0);
  });
});
