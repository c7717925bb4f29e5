import Share from 'react-native-share';
import type { ShareSheet } from 'src/services/system';

async function shareUrl(url: string): Promise<void> {
  await Share.open({ url, failOnCancel: false });
}

export function createShareSheet(): ShareSheet {
  return {
    shareUrl,
    // A file name can contain `#`, `?` and `%`, which are syntax in a URL.
    shareFile: path => shareUrl(`file://${path.split('/').map(encodeURIComponent).join('/')}`),
  };
}
