import type { AppDependencies } from '../dependencies.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import type { User } from '../user.js';
import { claimRenewalChecks, getEntitlement, recordRenewalCheck } from './queries.js';
import type { Entitlement } from './schemas.js';

/** The App Store renews up to a day early, which lets phones learn the new expiry before the old. */
const EARLY_RENEWAL_MS = DAY_MS;
/** The stores retry a failed payment for up to 60 days. */
const BILLING_RETRY_MS = 60 * DAY_MS;
const CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns the entitlement with any renewal applied. A failed check leaves the grace period. */
export async function resolveEntitlement(
  dependencies: AppDependencies,
  user: User,
): Promise<Entitlement> {
  const { pool, clock, logger } = dependencies;
  try {
    await checkRenewals(dependencies, user.householdId);
  } catch (err) {
    logger.warn({ err }, 'Failed to check subscriptions for renewals');
  }
  return getEntitlement(pool, user, clock.now());
}

/** Verifies the household's stored receipts around their expiry, so no renewal waits for a phone. */
async function checkRenewals(
  { pool, receiptVerifier, clock }: AppDependencies,
  householdId: string,
): Promise<void> {
  const now = clock.now();
  const subscriptions = await claimRenewalChecks(pool, householdId, {
    now,
    minExpiresAt: addMilliseconds(now, -BILLING_RETRY_MS),
    maxExpiresAt: addMilliseconds(now, EARLY_RENEWAL_MS),
    maxCheckedAt: addMilliseconds(now, -CHECK_INTERVAL_MS),
  });

  await Promise.all(
    subscriptions.map(async ({ transactionId, receipt }) => {
      const purchase = await receiptVerifier.verifyReceipt(receipt);
      await recordRenewalCheck(pool, transactionId, purchase?.expiresAt ?? null, now);
    }),
  );
}
