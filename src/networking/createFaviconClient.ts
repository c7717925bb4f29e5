import { createHttpClient } from 'src/networking/createHttpClient';
import type { FaviconClient } from 'src/services/network';

const TIMEOUT_MS = 10_000;
const MAX_FAVICON_BYTES = 256 * 1024;
/** The image types that iOS decodes. SVG is not one of them. */
const IMAGE_TYPE_PATTERN = /^image\/(png|jpeg|gif|webp|bmp|ico|x-icon|vnd\.microsoft\.icon)\b/i;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function createFaviconClient(): FaviconClient {
  const httpClient = createHttpClient(TIMEOUT_MS);

  async function fetchDataUri(url: string): Promise<string | null> {
    const abortController = new AbortController();
    const { data, headers } = await httpClient.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      signal: abortController.signal,
      onDownloadProgress: ({ loaded }) => loaded > MAX_FAVICON_BYTES && abortController.abort(),
    });
    const mimeType = IMAGE_TYPE_PATTERN.exec(String(headers['content-type']))?.[0];
    const isUsable = mimeType && data.byteLength > 0 && data.byteLength <= MAX_FAVICON_BYTES;
    return isUsable ? `data:${mimeType};base64,${encodeBase64(new Uint8Array(data))}` : null;
  }

  return { fetchFavicon: url => fetchDataUri(url).catch(() => null) };
}
