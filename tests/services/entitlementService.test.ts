import { serverCacheTable } from '@/db/stateTables';
import { getSubscription, submitReceipt } from '@/services/entitlementService';
import { NOW } from '@tests/support/factories';
import { createTestSession } from '@tests/support/testSession';

describe('getSubscription', () => {
  it.each([
    ['2027-01-31T23:59:59.999Z', true],
    ['2027-02-01T00:00:00.000Z', false],
  ])('evaluates the expiry offline: at %s, isPremium is %s', async (now, isPremium) => {
    const session = await createTestSession();
    await serverCacheTable.set(session.database, 'entitlement', {
      entitlement: 'premium',
      entitlementExpiresAt: '2027-02-01T00:00:00.000Z',
      isPurchaser: true,
    });

    expect(await getSubscription(session, new Date(now))).toMatchObject({ isPremium });
  });

  it('stays free while a receipt waits for a connection', async () => {
    const session = await createTestSession();

    await submitReceipt(session, 'receipt');

    expect(await getSubscription(session, NOW)).toMatchObject({
      isPremium: false,
      latestReceipt: { status: 'pending' },
    });
  });
});
