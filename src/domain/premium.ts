/** Depends on the entitlement and not on the cached body, so content also locks offline. */
export function isContentLocked(item: { premium: boolean }, isPremium: boolean): boolean {
  return item.premium && !isPremium;
}
