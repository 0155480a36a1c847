const TIME_SLICE_MS = 100;

/** The number of entries or rows to process between two checks of the time slice. */
export const BATCH_SIZE = 500;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Maps the progress of one step onto the range `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `Array.map`, but yields after each time slice so that the screen can draw. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    results.push(transform(item, results.length));
  }
  return results;
}
