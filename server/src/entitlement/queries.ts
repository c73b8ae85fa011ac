import type { Queryable } from '../db/pool.js';
import type { User } from '../user.js';
import type { VerifiedPurchase } from './receiptVerifier.js';
import type { Entitlement } from './schemas.js';

/** How long access outlasts an expiry that the store has not confirmed. */
const GRACE_PERIOD = '72 hours';

/** A subscription belongs to its purchaser, and unlocks the household that they are in now. */
export async function getEntitlement(
  client: Queryable,
  user: User,
  now: Date,
): Promise<Entitlement> {
  const { rows } = await client.query<{ userId: string; expiresAt: Date }>({
    name: 'list_household_subscriptions',
    text: `SELECT user_id AS "userId",
                  CASE WHEN verified_at < expires_at AND expires_at <= $2
                       THEN expires_at + $3::interval
                       ELSE expires_at
                  END AS "expiresAt"
           FROM subscriptions
           JOIN users ON users.id = subscriptions.user_id
           WHERE household_id = $1
           ORDER BY "expiresAt" DESC`,
    values: [user.householdId, now, GRACE_PERIOD],
  });
  const [latest] = rows;
  if (!latest) return { entitlement: 'free', entitlementExpiresAt: null, isPurchaser: false };

  const hasActiveSubscription = rows.some((row) => row.userId === user.id && row.expiresAt > now);
  return {
    entitlement: latest.expiresAt > now ? 'premium' : 'free',
    entitlementExpiresAt: latest.expiresAt.toISOString(),
    isPurchaser: hasActiveSubscription || latest.userId === user.id,
  };
}

/**
 * Records a purchase or its renewal. An older receipt never shortens the subscription. Returns
 * false when the transaction belongs to another user.
 */
export async function claimPurchase(
  client: Queryable,
  userId: string,
  purchase: VerifiedPurchase & { receipt: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `INSERT INTO subscriptions (transaction_id, user_id, expires_at, receipt, checked_at, verified_at)
     VALUES ($1, $2, $3, $4, $5, $5)
     ON CONFLICT (transaction_id) DO UPDATE
     SET expires_at = greatest(subscriptions.expires_at, $3),
         receipt = $4, checked_at = $5, verified_at = $5
     WHERE subscriptions.user_id = $2`,
    [purchase.transactionId, userId, purchase.expiresAt, purchase.receipt, now],
  );
  return rowCount === 1;
}

interface RenewalCheckBounds {
  now: Date;
  minExpiresAt: Date;
  maxExpiresAt: Date;
  /** A subscription that was checked later is skipped, unless it has expired since. */
  maxCheckedAt: Date;
}

type StoredReceipt = { transactionId: string; receipt: string };

/** Marks the due subscriptions as checked, so that one of several concurrent requests gets each. */
export async function claimRenewalChecks(
  client: Queryable,
  householdId: string,
  { now, minExpiresAt, maxExpiresAt, maxCheckedAt }: RenewalCheckBounds,
): Promise<StoredReceipt[]> {
  const { rows } = await client.query<StoredReceipt>({
    name: 'claim_renewal_checks',
    text: `UPDATE subscriptions
           SET checked_at = $2
           FROM users
           WHERE users.id = subscriptions.user_id
             AND household_id = $1
             AND (expires_at >= $3 OR verified_at < expires_at)
             AND expires_at <= $4
             AND (checked_at <= $5 OR (checked_at < expires_at AND expires_at <= $2))
           RETURNING transaction_id AS "transactionId", receipt`,
    values: [householdId, now, minExpiresAt, maxExpiresAt, maxCheckedAt],
  });
  return rows;
}

/** `expiresAt` is null when the store no longer confirms the receipt, which keeps the expiry. */
export async function recordRenewalCheck(
  client: Queryable,
  transactionId: string,
  expiresAt: Date | null,
  now: Date,
): Promise<void> {
  await client.query(
    `UPDATE subscriptions
     SET expires_at = greatest(expires_at, $2), verified_at = $3
     WHERE transaction_id = $1`,
    [transactionId, expiresAt, now],
  );
}
