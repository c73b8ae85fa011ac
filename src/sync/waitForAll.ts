/** Like `Promise.all`, but rejects only once every task has settled, so none outlives its sync. */
export async function waitForAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
