import { getHost } from 'src/domain/address/parseUrl';

/** `neutral` covers plain http to this device and documents without a connection. */
export type ConnectionSecurity = 'secure' | 'insecure' | 'neutral';

const LOOPBACK_HOST_PATTERN = /^(127\.\d+\.\d+\.\d+|\[::1\]|(.+\.)?localhost\.?)$/;

export function getConnectionSecurity(committedUrl: string): ConnectionSecurity {
  if (committedUrl.startsWith('https://')) {
    return 'secure';
  }
  return committedUrl.startsWith('http://') && !LOOPBACK_HOST_PATTERN.test(getHost(committedUrl))
    ? 'insecure'
    : 'neutral';
}
