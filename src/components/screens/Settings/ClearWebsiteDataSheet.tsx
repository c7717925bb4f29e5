import type { ReactElement } from 'react';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { useServices, useStores } from 'src/hooks/appContext';
import { useCloseAfter } from 'src/hooks/useCloseAfter';

export function ClearWebsiteDataSheet(): ReactElement {
  const { pageEngine } = useServices();
  const { showToast, showError } = useStores().toasts.getState();
  const { isRunning, closeAfter } = useCloseAfter();

  function clearWebsiteData(): Promise<void> {
    return pageEngine.clearWebsiteData().then(
      () => showToast({ message: 'Website data cleared' }),
      () => showError('Couldn’t clear website data. Try again.'),
    );
  }

  return (
    <ConfirmationSheet
      title="Clear website data?"
      message="Removes cookies, site storage, caches and service workers, which signs you out of sites. History and saved lists stay."
      confirmTitle="Clear"
      isDestructive
      isBusy={isRunning}
      onConfirm={() => closeAfter(clearWebsiteData())}
    />
  );
}
