import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { PageHeader } from 'src/components/common/PageHeader';
import { Sheet } from 'src/components/common/Sheet';
import { getHost, removeCredentials } from 'src/domain/address/parseUrl';
import { isFileUrl } from 'src/domain/downloads/isFileUrl';
import { useStores } from 'src/hooks/appContext';
import { useCloseAfter } from 'src/hooks/useCloseAfter';
import { useScreenRemoval } from 'src/hooks/useScreenRemoval';
import { useSetting } from 'src/hooks/useSetting';
import { useStartDownload } from 'src/hooks/useStartDownload';
import { useUrlActions } from 'src/hooks/useUrlActions';
import type { ScreenProps } from 'src/routes/routeTypes';

export function LinkMenuSheet({ navigation, route }: ScreenProps<'LinkMenu'>): ReactElement {
  const { tabId, url, text } = route.params;
  const { linkMenu, pageController } = useStores();
  const { copyUrl, shareUrl } = useUrlActions();
  const { closeAfter } = useCloseAfter();
  const startDownload = useStartDownload();
  const isPrivateMode = useSetting('privateMode');
  useScreenRemoval(linkMenu.getState().dismissLinkMenu);

  function openInNewTab(isPrivate: boolean): void {
    pageController.openUrlInNewTab(url, { isPrivate });
    navigation.goBack();
  }

  function copyAddress(): void {
    copyUrl(url);
    navigation.goBack();
  }

  return (
    <Sheet
      title="Link menu"
      header={<PageHeader title={text || removeCredentials(url)} host={getHost(url)} />}
    >
      <Card>
        <ActionRow
          isFirst
          icon={SquarePlus}
          title="Open in new tab"
          onPress={() => openInNewTab(false)}
        />
        {!isPrivateMode && (
          <ActionRow
            icon={VenetianMask}
            title="Open in private tab"
            onPress={() => openInNewTab(true)}
          />
        )}
        <ActionRow icon={Copy} title="Copy address" onPress={copyAddress} />
        {!isFileUrl(url) && (
          <ActionRow icon={Share} title="Share" onPress={() => closeAfter(shareUrl(url))} />
        )}
        <ActionRow
          icon={FileDown}
          title="Download file"
          onPress={() => startDownload({ url, tabId })}
        />
      </Card>
    </Sheet>
  );
}
