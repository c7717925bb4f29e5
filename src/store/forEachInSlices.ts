const SLICE_DURATION_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Yields to the event loop every SLICE_DURATION_MS, so that long work never blocks a touch. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let deadline = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    processItem(item);
    if (performance.now() >= deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + SLICE_DURATION_MS;
    }
  }
}
