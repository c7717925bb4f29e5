import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, type ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { HostCaption } from 'src/components/common/HostCaption';
import { formatByteCount } from 'src/domain/downloads/formatByteCount';
import { useStores } from 'src/hooks/appContext';
import { useScreenRemoval } from 'src/hooks/useScreenRemoval';
import type { ScreenProps } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

export function DownloadOfferSheet({
  navigation,
  route,
}: ScreenProps<'DownloadOffer'>): ReactElement {
  const { transferId, fileName, host, bytesTotal } = route.params;
  const { offer, acceptOffer, declineOffer } = useStore(useStores().downloads);
  const isWithdrawn = offer?.transferId !== transferId;
  useScreenRemoval(declineOffer);
  useEffect(() => {
    if (isWithdrawn && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isWithdrawn, navigation]);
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
