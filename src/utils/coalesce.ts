/**
 * Runs `task` for one call of a key at a time. All calls during a run share one run after it, and
 * each resolves once no run of its key remains.
 */
export function coalesceByKey(
  task: (key: string) => Promise<unknown>,
): (key: string) => Promise<void> {
  const runsByKey = new Map<string, Promise<void>>();
  const pendingKeys = new Set<string>();

  async function runPendingTasks(key: string): Promise<void> {
    try {
      while (pendingKeys.delete(key)) await task(key);
    } finally {
      runsByKey.delete(key);
    }
  }

  return (key) => {
    pendingKeys.add(key);
    const run = runsByKey.get(key) ?? runPendingTasks(key);
    runsByKey.set(key, run);
    return run;
  };
}
