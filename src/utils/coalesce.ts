/** Runs `task` for one call of a key at a time. All calls during a run share one run after it. */
export function coalesceByKey(
  task: (key: string) => Promise<unknown>,
): (key: string) => Promise<void> {
  const runningKeys = new Set<string>();
  const pendingKeys = new Set<string>();

  return async (key) => {
    pendingKeys.add(key);
    if (runningKeys.has(key)) return;
    runningKeys.add(key);
    try {
      while (pendingKeys.delete(key)) await task(key);
    } finally {
      runningKeys.delete(key);
    }
  };
}
