interface BackForwardEntry {
  url: string;
  scrollY: number;
}

/** Iframes share the window's history, so each tab keeps its own. */
export interface BackForwardList {
  /** `offset` is relative to the current entry. */
  getEntry(offset: number): BackForwardEntry | undefined;
  pushEntry(url: string): void;
  /** Makes the entry at `offset` current, with `url` as its address. */
  moveToEntry(offset: number, url: string): void;
}

export function createBackForwardList(): BackForwardList {
  const entries: BackForwardEntry[] = [];
  let currentIndex = -1;
  return {
    getEntry: offset => entries[currentIndex + offset],
    pushEntry(url) {
      currentIndex += 1;
      entries.splice(currentIndex, entries.length, { url, scrollY: 0 });
    },
    moveToEntry(offset, url) {
      currentIndex += offset;
      entries[currentIndex] = { url, scrollY: entries[currentIndex]?.scrollY ?? 0 };
    },
  };
}
