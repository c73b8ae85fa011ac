import { ApiError } from '@/lib/apiClient';
import { SyncEngine, type SyncScope } from '@/sync/syncEngine';

const OFFLINE_ERROR = new ApiError(null, { code: 'network_error', message: 'Network Error' });

function createEngine() {
  const performSync = jest.fn<Promise<void>, [SyncScope]>().mockResolvedValue();
  return { performSync, engine: new SyncEngine({ performSync, onActivityChange: jest.fn() }) };
}

function sleepOneSecond(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('SyncEngine', () => {
  it('runs a full sync on start, then a household sync every 30 seconds', async () => {
    const { engine, performSync } = createEngine();

    engine.start();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(performSync.mock.calls).toEqual([['full'], ['household'], ['household']]);
  });

  it('ignores requests and schedules nothing once stopped', async () => {
    const { engine, performSync } = createEngine();
    engine.start();

    await engine.stop();
    await engine.requestSync('household');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(performSync).toHaveBeenCalledTimes(1);
  });

  it('answers any number of requests made during a sync with one sync after it', async () => {
    const { engine, performSync } = createEngine();
    performSync.mockImplementation(sleepOneSecond);
    engine.start();
    await jest.advanceTimersByTimeAsync(1);

    for (let count = 0; count < 3; count += 1) void engine.requestSync('household');

    await jest.advanceTimersByTimeAsync(998);
    expect(performSync.mock.calls).toEqual([['full']]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(performSync.mock.calls).toEqual([['full'], ['household']]);
  });

  it('retries with growing delays, then returns to its interval', async () => {
    const { engine, performSync } = createEngine();
    const startTimes: number[] = [];
    jest.setSystemTime(0);
    performSync.mockImplementation(async () => {
      startTimes.push(Date.now());
      if (startTimes.length <= 3) throw OFFLINE_ERROR;
    });

    engine.start();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(startTimes).toEqual([0, 1000, 3000, 7000, 37_000]);
  });

  it('repeats a failed full sync although a household sync succeeded since', async () => {
    const { engine, performSync } = createEngine();
    performSync.mockRejectedValueOnce(OFFLINE_ERROR);
    engine.start();

    await engine.requestSync('household');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(performSync.mock.calls).toEqual([['full'], ['household'], ['full'], ['household']]);
  });

  it('is syncing only while a sync runs', async () => {
    const { engine, performSync } = createEngine();
    performSync.mockImplementation(sleepOneSecond);
    engine.start();

    await jest.advanceTimersByTimeAsync(999);
    expect(engine.getActivity().isSyncing).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(engine.getActivity().isSyncing).toBe(false);
  });

  it.each([
    ['offline', OFFLINE_ERROR],
    ['server', new ApiError(500, { code: 'internal_error', message: 'Internal error' })],
    ['local', new Error('database or disk is full')],
  ])('reports a failure of kind %s until a sync succeeds', async (kind, error) => {
    const { engine, performSync } = createEngine();
    performSync.mockRejectedValueOnce(error);

    await expect(engine.runSync('household')).rejects.toBe(error);
    expect(engine.getActivity().lastFailure).toMatchObject({ kind });
    await engine.runSync('household');
    expect(engine.getActivity().lastFailure).toBeNull();
  });
});
