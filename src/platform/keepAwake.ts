import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/**
 * Each lock has its own tag, since one screen can gain focus before another loses it. On Android
 * both calls reject without a foreground activity, when there is no screen to keep on.
 */
export function acquireWakeLock(): () => void {
  lockCount += 1;
  const tag = `spoonlet-${lockCount}`;
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
}
