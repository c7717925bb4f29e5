import { yieldToEventLoop } from 'src/store/forEachInSlices';
import { mergeDescending, sortInSlices } from 'src/store/sortInSlices';

const MAX_UNSLICED_ITEM_COUNT = 1000;

/** Items by id, with an immutable newest-first snapshot. Among equal times, the later added leads. */
interface SortedList<Item> {
  getItem(id: string): Item | undefined;
  getSnapshot(): Item[];
  /** Sets or removes an item and updates the snapshot. */
  setItem(id: string, item: Item | undefined): void;
  /** Sets or removes an item, and leaves the snapshot to `flushStagedItems`. */
  stageItem(id: string, item: Item | undefined): void;
  flushStagedItems(): Promise<void>;
}

export function createSortedList<Item extends { id: string }>(
  getSortTime: (item: Item) => number,
): SortedList<Item> {
  const itemsById = new Map<string, Item>();
  let snapshot: Item[] = [];
  let stagedItems: Item[] = [];
  let hasReplacedItems = false;
  let latestFlush = Promise.resolve();

  function storeItem(id: string, item: Item | undefined): Item | undefined {
    const previousItem = itemsById.get(id);
    if (item) {
      itemsById.set(id, item);
    } else {
      itemsById.delete(id);
    }
    return previousItem;
  }

  async function mergeStagedItems(): Promise<void> {
    const addedItems = stagedItems.reverse();
    stagedItems = [];
    const sortedItems = await sortInSlices(addedItems, getSortTime);
    if (sortedItems.length > MAX_UNSLICED_ITEM_COUNT) {
      await yieldToEventLoop();
    }
    if (sortedItems.length === 0 && !hasReplacedItems) {
      return;
    }
    snapshot = mergeDescending(sortedItems, snapshot, getSortTime);
    if (hasReplacedItems) {
      snapshot = snapshot.filter(item => itemsById.get(item.id) === item);
      // Items that were staged during the sort may have been replaced too.
      hasReplacedItems = stagedItems.length > 0;
    }
  }

  return {
    getItem: id => itemsById.get(id),
    getSnapshot: () => snapshot,
    setItem(id, item) {
      const previousItem = storeItem(id, item);
      const previousIndex = previousItem ? snapshot.indexOf(previousItem) : -1;
      snapshot = snapshot.slice();
      if (previousIndex !== -1) {
        snapshot.splice(previousIndex, 1);
      } else if (previousItem) {
        hasReplacedItems = true;
      }
      if (!item) {
        return;
      }
      const sortTime = getSortTime(item);
      const keepsIndex =
        previousItem && previousIndex !== -1 && getSortTime(previousItem) === sortTime;
      const index = keepsIndex
        ? previousIndex
        : snapshot.findIndex(other => getSortTime(other) <= sortTime);
      snapshot.splice(index === -1 ? snapshot.length : index, 0, item);
    },
    stageItem(id, item) {
      if (storeItem(id, item)) {
        hasReplacedItems = true;
      }
      if (item) {
        stagedItems.push(item);
      }
    },
    flushStagedItems() {
      latestFlush = latestFlush.then(mergeStagedItems);
      return latestFlush;
    },
  };
}
