/** Binary search. Returns `items.length` when `isAtOrAfterTarget` holds for no item. */
export function findFirstIndex<Item>(
  items: Item[],
  isAtOrAfterTarget: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    const item = items[middleIndex];
    if (item !== undefined && isAtOrAfterTarget(item)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
