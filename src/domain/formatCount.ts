/** `noun` takes a plain "s" in the plural: "1 file", "1,200 files". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
