import type { Entitlement } from '@/lib/types';

/** Compares the expiry with `time`, so a subscription also ends without a connection. */
export function isPremiumAt(
  { entitlement, entitlementExpiresAt }: Entitlement,
  time: Date,
): boolean {
  const hasExpired = entitlementExpiresAt !== null && new Date(entitlementExpiresAt) <= time;
  return entitlement === 'premium' && !hasExpired;
}

/** Depends on the entitlement and not on the cached body, so content also locks offline. */
export function isContentLocked(item: { premium: boolean }, isPremium: boolean): boolean {
  return item.premium && !isPremium;
}
