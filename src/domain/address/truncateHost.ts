import { getSite } from 'src/domain/siteControls/siteControls';

const MAX_HOST_LENGTH = 28;

/** Drops leading labels from a long host, and never a part of its registrable domain. */
export function truncateHost(host: string): string {
  if (host.length <= MAX_HOST_LENGTH) {
    return host;
  }
  const siteIndex = host.length - getSite(host).length;
  const dotIndex = host.indexOf('.', host.length - MAX_HOST_LENGTH);
  const startIndex = dotIndex === -1 ? siteIndex : Math.min(dotIndex + 1, siteIndex);
  return startIndex === 0 ? host : `…${host.slice(startIndex)}`;
}
