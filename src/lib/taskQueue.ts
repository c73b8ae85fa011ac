/** Runs `task` after every task enqueued before it has settled. */
type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
