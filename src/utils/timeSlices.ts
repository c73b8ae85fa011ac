const SLICE_DURATION_MS = 20;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending input and rendering run. An awaited promise alone does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the listener of a subtask that spans `start` to `end` of the task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Visits every item, and yields to the event loop before each time slice. */
export async function forEachInSlices<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let visitedCount = 0;
  let sliceEndTime = 0;
  for (const item of items) {
    if (Date.now() >= sliceEndTime) {
      onProgress?.(visitedCount / items.length);
      await yieldToEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
    visitedCount += 1;
  }
}
