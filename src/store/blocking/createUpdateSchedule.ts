import type { StoreContext } from 'src/store/createStoreContext';
import { z } from 'zod';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

interface UpdateSchedule {
  /** A failed check counts too. */
  recordCheck(): void;
  isCheckDue(): boolean;
}

export function createUpdateSchedule({ services, database }: StoreContext): UpdateSchedule {
  const lastCheckTime = database.openValue('browser', 'rulesCheckedAt', z.number());
  const recordCheck = () => void lastCheckTime.write(services.clock.getTime());
  return {
    recordCheck,
    isCheckDue() {
      const elapsedMs = services.clock.getTime() - (lastCheckTime.read() ?? -Infinity);
      if (elapsedMs < 0) {
        // The clock was set back. The interval restarts, or it would last until the old time.
        recordCheck();
      }
      return elapsedMs >= CHECK_INTERVAL_MS;
    },
  };
}
