import type { RelayClient } from 'dev/services/createRelayClient';
import { readAsDataUri } from 'dev/services/readAsDataUri';
import type { FaviconClient } from 'src/services/network';

export function createRelayFaviconClient(relay: RelayClient): FaviconClient {
  return {
    async fetchFavicon(url) {
      const result = await relay.fetchResource(url);
      return result.type === 'response' &&
        result.statusCode === 200 &&
        result.mimeType.startsWith('image/')
        ? readAsDataUri(result).catch(() => null)
        : null;
    },
  };
}
