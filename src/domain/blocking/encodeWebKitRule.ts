import {
  ANY_URL,
  createDomainFilter,
  createUrlFilters,
} from 'src/domain/blocking/createUrlFilters';
import type { HidingRule, NetworkRule } from 'src/domain/blocking/ruleSchemas';

const BLOCK_ACTION = { type: 'block' };
const EXCEPTION_ACTION = { type: 'ignore-previous-rules' };

/**
 * `ads.example.com.` and `user@ads.example.com` reach the same server as `ads.example.com` but match
 * none of its rules. Matching them per host adds over half to the compile time, and ordinary sites
 * do not load from others in these forms, so they are blocked for every third party.
 */
export const NON_CANONICAL_HOST_BLOCKS = ['^[^:]+://[^/]*\\.[:/]', '^[^:]+://[^/]*@'].map(
  urlFilter =>
    JSON.stringify({
      trigger: { 'url-filter': urlFilter, 'load-type': ['third-party'] },
      action: BLOCK_ACTION,
    }),
);

/** WebKit applies a rule without types to new windows too; only a `$popup` filter should stop one. */
export const POPUP_EXCEPTION = JSON.stringify({
  trigger: { 'url-filter': ANY_URL, 'resource-type': ['popup'] },
  action: EXCEPTION_ACTION,
});

/** Ends a network list, so that the user can still navigate to a listed host. */
export const TOP_FRAME_EXCEPTION = JSON.stringify({
  trigger: { 'url-filter': ANY_URL, 'resource-type': ['document'], 'load-context': ['top-frame'] },
  action: EXCEPTION_ACTION,
});

/**
 * Ends a hiding list. WebKit applies the selectors that match any request of a document, so without
 * this an image from another host would bring that host's selectors and undo the page's exception.
 */
export const SUBRESOURCE_EXCEPTION = JSON.stringify({
  trigger: {
    'url-filter': ANY_URL,
    'resource-type': [
      ...['image', 'style-sheet', 'script', 'font', 'svg-document', 'media'],
      ...['fetch', 'websocket', 'ping', 'popup', 'other'],
    ],
  },
  action: EXCEPTION_ACTION,
});

function includeSubdomains(domain: string): string {
  return `*${domain}`;
}

function getLoadType(isThirdParty: boolean | undefined): string[] | undefined {
  if (isThirdParty === undefined) {
    return undefined;
  }
  return [isThirdParty ? 'third-party' : 'first-party'];
}

/** Returns the WebKit rules that together equal `rule`. JSON.stringify omits undefined properties. */
export function encodeNetworkRule(rule: NetworkRule): string[] {
  return createUrlFilters(rule.host, rule.pattern).map(urlFilter =>
    JSON.stringify({
      trigger: {
        'url-filter': urlFilter,
        // The host of a serialised URL is lower-case, and a case-sensitive filter compiles faster.
        'url-filter-is-case-sensitive': rule.pattern === '' || undefined,
        'load-type': getLoadType(rule.isThirdParty),
        'resource-type': rule.resourceTypes,
        'if-domain': rule.ifDomains?.map(includeSubdomains),
        'unless-domain': rule.unlessDomains?.map(includeSubdomains),
      },
      action: rule.isException ? EXCEPTION_ACTION : BLOCK_ACTION,
    }),
  );
}

export function encodeHidingRule({ domain, unlessDomains }: HidingRule, selector: string): string {
  return JSON.stringify({
    trigger: {
      // A domain in `url-filter` compiles about three times faster than one in `if-domain`.
      'url-filter': domain === undefined ? ANY_URL : createDomainFilter(domain),
      'url-filter-is-case-sensitive': true,
      'unless-domain': unlessDomains?.map(includeSubdomains),
    },
    action: { type: 'css-display-none', selector },
  });
}
