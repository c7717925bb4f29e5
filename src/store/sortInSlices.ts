import { forEachInSlices } from 'src/store/forEachInSlices';

const RUN_LENGTH = 1024;

type GetSortKey<Item> = (item: Item) => number;

/** Merges two lists that are in descending order. Among equal keys, `first` comes first. */
export function mergeDescending<Item>(
  first: Item[],
  second: Item[],
  getSortKey: GetSortKey<Item>,
): Item[] {
  const merged: Item[] = [];
  let secondIndex = 0;
  for (const item of first) {
    const sortKey = getSortKey(item);
    let other = second[secondIndex];
    while (other !== undefined && getSortKey(other) > sortKey) {
      merged.push(other);
      secondIndex += 1;
      other = second[secondIndex];
    }
    merged.push(item);
  }
  return merged.concat(second.slice(secondIndex));
}

function splitIntoChunks<Item>(items: Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** A stable descending merge sort that yields to the event loop, which Array#sort cannot do. */
export async function sortInSlices<Item>(
  items: Item[],
  getSortKey: GetSortKey<Item>,
): Promise<Item[]> {
  let runs = splitIntoChunks(items, RUN_LENGTH);
  await forEachInSlices(runs, run =>
    run.sort((first, second) => getSortKey(second) - getSortKey(first)),
  );
  while (runs.length > 1) {
    const mergedRuns: Item[][] = [];
    await forEachInSlices(splitIntoChunks(runs, 2), ([first = [], second = []]) =>
      mergedRuns.push(mergeDescending(first, second, getSortKey)),
    );
    runs = mergedRuns;
  }
  return runs[0] ?? [];
}
