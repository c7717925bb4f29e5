const PROGRESS_INTERVAL_MS = 100;

export interface ProgressThrottle {
  reportProgress(bytesDone: number): void;
  stop(): void;
}

/** Delivers the first value at once, and then the latest value once per PROGRESS_INTERVAL_MS. */
export function createProgressThrottle(onProgress: (bytesDone: number) => void): ProgressThrottle {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let pendingBytesDone: number | null = null;

  function deliverPendingValue(): void {
    timerId = undefined;
    if (pendingBytesDone !== null) {
      timerId = setTimeout(deliverPendingValue, PROGRESS_INTERVAL_MS);
      onProgress(pendingBytesDone);
      pendingBytesDone = null;
    }
  }

  return {
    reportProgress(bytesDone) {
      pendingBytesDone = bytesDone;
      if (timerId === undefined) {
        deliverPendingValue();
      }
    },
    stop: () => clearTimeout(timerId),
  };
}
