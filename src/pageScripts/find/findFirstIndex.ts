/** Binary search. Returns `values.length` when `isAtOrAfterTarget` holds for no value. */
export function findFirstIndex(
  values: number[],
  isAtOrAfterTarget: (value: number, index: number) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isAtOrAfterTarget(values[middleIndex] ?? Infinity, middleIndex)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
