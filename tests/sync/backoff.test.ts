import { getRetryDelayMs } from '@/sync/backoff';

describe('getRetryDelayMs', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
      2000, 4000, 8000,
    ]);
  });

  it('spreads retries over the upper half of the delay', () => {
    expect([0, 0.5].map((jitter) => getRetryDelayMs(3, jitter))).toEqual([4000, 6000]);
  });

  it('never exceeds two minutes', () => {
    expect(getRetryDelayMs(5000, 1)).toBe(120_000);
  });
});
