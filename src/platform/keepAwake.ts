import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createTaskQueue } from '@/lib/taskQueue';

const TAG = 'spoonlet';

const enqueueTask = createTaskQueue();
let lockCount = 0;

/**
 * On Android both calls reject without an activity. A tag that outlived its activity would keep the
 * next activity's screen flag from being set, so every activation follows a deactivation.
 */
async function applyLockCount(): Promise<void> {
  await Promise.allSettled([deactivateKeepAwake(TAG)]);
  if (lockCount > 0) await Promise.allSettled([activateKeepAwakeAsync(TAG)]);
}

function changeLockCount(difference: number): void {
  lockCount += difference;
  void enqueueTask(applyLockCount);
}

/** Locks are counted, since one screen can gain focus before another loses it. */
export function acquireWakeLock(): () => void {
  changeLockCount(1);
  return () => changeLockCount(-1);
}
