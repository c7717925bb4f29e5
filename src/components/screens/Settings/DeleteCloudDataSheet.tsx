import type { ReactElement } from 'react';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { useStores } from 'src/hooks/appContext';
import { useCloseAfter } from 'src/hooks/useCloseAfter';

export function DeleteCloudDataSheet(): ReactElement {
  const { deleteCloudData } = useStores().sync.getState();
  const { isRunning, closeAfter } = useCloseAfter();
  return (
    <ConfirmationSheet
      title="Delete iCloud data?"
      message="Removes your saved lists, history and tabs from iCloud and turns sync off on all your devices. Each device keeps its own copy."
      confirmTitle="Delete"
      isDestructive
      isBusy={isRunning}
      onConfirm={() => closeAfter(deleteCloudData())}
    />
  );
}
