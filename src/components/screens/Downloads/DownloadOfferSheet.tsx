import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { HostCaption } from 'src/components/common/HostCaption';
import { formatByteCount } from 'src/domain/downloads/formatByteCount';
import { useStores } from 'src/hooks/appContext';
import { useScreenRemoval } from 'src/hooks/useScreenRemoval';
import type { ScreenProps } from 'src/routes/routeTypes';

export function DownloadOfferSheet({
  navigation,
  route,
}: ScreenProps<'DownloadOffer'>): ReactElement {
  const { fileName, host, bytesTotal } = route.params;
  const { acceptOffer, declineOffer } = useStores().downloads.getState();
  useScreenRemoval(declineOffer);
  return (
    <ConfirmationSheet
      title="Download this file?"
      confirmTitle="Download"
      onConfirm={() => {
        acceptOffer();
        navigation.replace('Downloads');
      }}
    >
      <Card>
        <ActionRow
          isFirst
          icon={FileDown}
          title={fileName}
          subtitle={
            <HostCaption host={host} details={bytesTotal ? [formatByteCount(bytesTotal)] : []} />
          }
        />
      </Card>
    </ConfirmationSheet>
  );
}
