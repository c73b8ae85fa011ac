const SLICE_DURATION_MS = 20;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Shared by all tasks, so that consecutive short ones neither each yield nor add up to a long block. */
let sliceStartTime = 0;

/** Lets pending input and rendering run. An awaited promise alone does not. */
export async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}

/** Returns the listener of a subtask that spans `start` to `end` of the task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Visits every item, and yields to the event loop whenever a time slice has elapsed. */
export async function forEachInSlices<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let visitedCount = 0;
  for (const item of items) {
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(visitedCount / items.length);
      await yieldToEventLoop();
    }
    visitItem(item);
    visitedCount += 1;
  }
}
