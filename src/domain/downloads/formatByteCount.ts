const UNITS = ['KB', 'MB', 'GB', 'TB'];
/** Decimal units, as in the Files app. */
const UNIT_RATIO = 1000;

export function formatByteCount(byteCount: number): string {
  if (byteCount < UNIT_RATIO) {
    return byteCount === 1 ? '1 byte' : `${byteCount} bytes`;
  }
  let amount = byteCount / UNIT_RATIO;
  let unitIndex = 0;
  while (Math.round(amount) >= UNIT_RATIO && unitIndex < UNITS.length - 1) {
    amount /= UNIT_RATIO;
    unitIndex += 1;
  }
  const decimalCount = unitIndex > 0 && amount < 100 ? 1 : 0;
  return `${Number(amount.toFixed(decimalCount))} ${UNITS[unitIndex]}`;
}
