import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { acquireWakeLock } from '@/platform/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** The native modules keep the screen on while this set is not empty. */
const activeTags = new Set<string | undefined>();

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await Promise.resolve();
    activeTags.add(tag);
  });
  jest
    .mocked(deactivateKeepAwake)
    .mockReset()
    .mockImplementation(async (tag) => {
      activeTags.delete(tag);
    });
});

it('keeps the screen on until the last lock is released', async () => {
  const releaseFirstLock = acquireWakeLock();
  const releaseSecondLock = acquireWakeLock();

  releaseFirstLock();
  await flushPromises();
  expect(activeTags.size).toBe(1);

  releaseSecondLock();
  await flushPromises();
  expect(activeTags.size).toBe(0);
});

it('releases a lock whose activation is still pending', async () => {
  acquireWakeLock()();
  await flushPromises();

  expect(activeTags.size).toBe(0);
});

it('handles the rejections of Android without an activity', async () => {
  const error = new Error('The current activity is no longer available');
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(error);
  jest.mocked(deactivateKeepAwake).mockRejectedValue(error);

  const releaseLock = acquireWakeLock();
  await flushPromises();
  jest.mocked(deactivateKeepAwake).mockClear();
  releaseLock();
  await flushPromises();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('clears the tag of a destroyed activity, since Android sets its flag for a first tag only', async () => {
  const releaseFirstLock = acquireWakeLock();
  await flushPromises();
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('No activity'));
  releaseFirstLock();
  await flushPromises();
  let isScreenFlagSet = false;
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => {
    isScreenFlagSet = activeTags.size === 0;
  });

  const releaseSecondLock = acquireWakeLock();
  await flushPromises();

  expect(isScreenFlagSet).toBe(true);
  releaseSecondLock();
});
