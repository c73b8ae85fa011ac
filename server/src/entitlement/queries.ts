import type { User } from '../account/schemas.js';
import type { Queryable } from '../db/pool.js';
import type { VerifiedPurchase } from './receiptVerifier.js';
import type { Entitlement } from './schemas.js';

/** A subscription belongs to its purchaser, and unlocks the household that they are in now. */
export async function getEntitlement(
  client: Queryable,
  user: User,
  now: Date,
): Promise<Entitlement> {
  const { rows } = await client.query<{ userId: string; expiresAt: Date }>({
    name: 'list_household_subscriptions',
    text: `SELECT user_id AS "userId", expires_at AS "expiresAt"
           FROM subscriptions
           JOIN users ON users.id = subscriptions.user_id
           WHERE household_id = $1
           ORDER BY expires_at DESC`,
    values: [user.householdId],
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
  purchase: VerifiedPurchase,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `INSERT INTO subscriptions (transaction_id, user_id, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (transaction_id) DO UPDATE
     SET expires_at = greatest(subscriptions.expires_at, $3)
     WHERE subscriptions.user_id = $2`,
    [purchase.transactionId, userId, purchase.expiresAt],
  );
  return rowCount === 1;
}
