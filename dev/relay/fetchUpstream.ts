import type { RelayFailure, RelayOutcome, ResponseMetadata } from 'dev/relay/protocol';
import { fetchSampleSite } from 'dev/sites/fetchSampleSite';

const MAX_REDIRECT_COUNT = 20;
const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];
const WEBKIT_VERSION = 'AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0';
const MOBILE_USER_AGENT = `Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) ${WEBKIT_VERSION} Mobile/15E148 Safari/604.1`;
const DESKTOP_USER_AGENT = `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${WEBKIT_VERSION} Safari/605.1.15`;
const REASONS_BY_ERROR_CODE: [RegExp, RelayFailure['reason']][] = [
  [/ENOTFOUND/, 'unknownHost'],
  [/EAI_AGAIN|ENETUNREACH/, 'offline'],
  [/TIMEDOUT|TIMEOUT/, 'timeout'],
  [/CERT|SSL|TLS|SIGNATURE/, 'certificate'],
];

interface UpstreamOptions {
  isDesktop: boolean;
  /** Reports every host but the samples and loopback as unknown, without a DNS lookup. */
  isLoopbackOnly: boolean;
  signal: AbortSignal;
}

interface UpstreamResult {
  outcome: RelayOutcome;
  body: Response['body'];
}

function getFailureReason(error: unknown): RelayFailure['reason'] {
  const cause = error instanceof Object && 'cause' in error ? error.cause : null;
  const code = cause instanceof Object && 'code' in cause ? String(cause.code) : '';
  return REASONS_BY_ERROR_CODE.find(([pattern]) => pattern.test(code))?.[1] ?? 'unreachable';
}

async function fetchOnce(
  url: URL,
  { isDesktop, isLoopbackOnly, signal }: UpstreamOptions,
): Promise<Response | RelayFailure['reason']> {
  if (url.protocol !== 'http:' && url.protocol !== 'https:') {
    return 'unreachable';
  }
  if (url.hostname.endsWith('.example')) {
    return fetchSampleSite(url, isDesktop);
  }
  if (isLoopbackOnly && !LOOPBACK_HOSTS.includes(url.hostname)) {
    return 'unknownHost';
  }
  const headers = { 'user-agent': isDesktop ? DESKTOP_USER_AGENT : MOBILE_USER_AGENT };
  return fetch(url.href, { headers, redirect: 'manual', signal }).catch(getFailureReason);
}

function getMetadata(url: URL, { status, headers }: Response): ResponseMetadata {
  // fetch decompresses the body, after which Content-Length no longer describes it.
  const contentLength = headers.has('content-encoding') ? null : headers.get('content-length');
  return {
    type: 'response',
    url: url.href,
    statusCode: status,
    mimeType: (headers.get('content-type') ?? 'text/html').replace(/;.*/, '').toLowerCase(),
    contentDisposition: headers.get('content-disposition') ?? '',
    bytesTotal: contentLength === null ? null : Number(contentLength),
  };
}

/** Follows redirects itself, so that each hop passes the checks in `fetchOnce`. */
export async function fetchUpstream(
  url: URL,
  options: UpstreamOptions,
  redirectCount = 0,
): Promise<UpstreamResult> {
  const response =
    redirectCount > MAX_REDIRECT_COUNT ? 'unreachable' : await fetchOnce(url, options);
  if (typeof response === 'string') {
    return { outcome: { type: 'failure', url: url.href, reason: response }, body: null };
  }
  const location = response.headers.get('location');
  if (location !== null && response.status >= 300 && response.status < 400) {
    await response.body?.cancel();
    return fetchUpstream(new URL(location, url), options, redirectCount + 1);
  }
  return { outcome: getMetadata(url, response), body: response.body };
}
