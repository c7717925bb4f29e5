import type { CloudKitError } from 'modules/pollex-native/specs/NativePollexCloudKit';
import { assertNoErrors, CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';

const MAX_BATCH_ITEM_COUNT = 400;
/** Half of the 2 MB request limit, which leaves room for encoding and system fields. */
const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

function splitIntoBatches<Item>(items: Item[], getLength: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let characterCount = 0;
  for (const item of items) {
    characterCount += getLength(item);
    if (batch.length === MAX_BATCH_ITEM_COUNT || characterCount > MAX_BATCH_CHARACTER_COUNT) {
      batches.push(batch);
      batch = [];
      characterCount = getLength(item);
    }
    batch.push(item);
  }
  return [...batches, batch].filter(({ length }) => length > 0);
}

/**
 * Sends `items` within CloudKit's request limits, and halves a batch that exceeds them anyway.
 * `sendBatch` returns the errors that it could not handle.
 */
export async function sendInBatches<Item>(
  items: Item[],
  getLength: (item: Item) => number,
  sendBatch: (batch: Item[]) => Promise<CloudKitError[]>,
): Promise<void> {
  async function sendOrSplitBatch(batch: Item[]): Promise<void> {
    const errors = await sendBatch(batch);
    if (batch.length > 1 && errors.some(({ code }) => code === CK_ERROR.limitExceeded)) {
      const middleIndex = Math.ceil(batch.length / 2);
      await sendOrSplitBatch(batch.slice(0, middleIndex));
      await sendOrSplitBatch(batch.slice(middleIndex));
    } else {
      assertNoErrors(errors);
    }
  }

  for (const batch of splitIntoBatches(items, getLength)) {
    await sendOrSplitBatch(batch);
  }
}
