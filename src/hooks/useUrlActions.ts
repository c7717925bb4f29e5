import { cleanUrl } from 'src/domain/address/cleanUrl';
import { useServices, useStores } from 'src/hooks/appContext';

interface UrlActions {
  copyUrl(url: string): void;
  shareUrl(url: string): Promise<void>;
}

export function useUrlActions(): UrlActions {
  const { clipboard, shareSheet } = useServices();
  const { showToast, showError } = useStores().toasts.getState();
  return {
    copyUrl(url) {
      clipboard.setText(cleanUrl(url));
      showToast({ message: 'Address copied' });
    },
    shareUrl: url =>
      shareSheet.shareUrl(cleanUrl(url)).catch(() => showError('Couldn’t open the share sheet')),
  };
}
