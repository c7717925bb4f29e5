import { useState } from 'react';
import { useAppNavigation } from 'src/routes/routeTypes';

interface ClosingTask {
  isRunning: boolean;
  /** Closes the current sheet when `task` resolves, unless the user has closed it already. */
  closeAfter(task: Promise<void>): Promise<void>;
}

export function useCloseAfter(): ClosingTask {
  const navigation = useAppNavigation();
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async closeAfter(task) {
      setIsRunning(true);
      await task;
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
