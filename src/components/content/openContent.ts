import { router } from 'expo-router';

/** A locked item opens the Paywall, which continues to `path` after a purchase. */
export function openContent(path: string, isLocked: boolean): void {
  router.navigate(isLocked ? { pathname: '/paywall', params: { next: path } } : path);
}
