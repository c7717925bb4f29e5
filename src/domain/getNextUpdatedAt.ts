/** A local edit is always later than the version that it replaces, whatever the clock says. */
export function getNextUpdatedAt(currentTime: number, replacedUpdatedAt: number): number {
  return Math.max(currentTime, replacedUpdatedAt + 1);
}
