import { removeFragment } from 'src/domain/address/parseUrl';

const CAMPAIGN_PREFIXES = ['utm_', 'mtm_', 'hsa_'];

/** Names that only identify a click or a recipient. Generic ones, such as `ref`, select content. */
const TRACKING_PARAMETER_NAMES = new Set([
  '__hsfp',
  '__hssc',
  '__hstc',
  '_ga',
  '_gl',
  '_hsenc',
  '_hsmi',
  '_openstat',
  'dclid',
  'fbclid',
  'gad_campaignid',
  'gad_source',
  'gbraid',
  'gclid',
  'gclsrc',
  'hsctatracking',
  'igsh',
  'igshid',
  'irclickid',
  'li_fat_id',
  'mc_cid',
  'mc_eid',
  'mkt_tok',
  'msclkid',
  'oly_anon_id',
  'oly_enc_id',
  'pk_campaign',
  'pk_kwd',
  'pk_medium',
  'pk_source',
  'rb_clickid',
  'srsltid',
  'ttclid',
  'twclid',
  'vero_conv',
  'vero_id',
  'wbraid',
  'wickedid',
  'yclid',
  'ysclid',
]);

function isTrackingParameter(parameter: string): boolean {
  const name = parameter.replace(/=.*/s, '').toLowerCase();
  return (
    TRACKING_PARAMETER_NAMES.has(name) || CAMPAIGN_PREFIXES.some(prefix => name.startsWith(prefix))
  );
}

/** Edits the string in place of parsing it, because a URL parser re-encodes the other parameters. */
export function removeTrackingParameters(url: string): string {
  const queryIndex = url.indexOf('?');
  const queryEndIndex = removeFragment(url).length;
  if (queryIndex === -1 || queryIndex > queryEndIndex) {
    return url;
  }
  const keptParameters = url
    .slice(queryIndex + 1, queryEndIndex)
    .split('&')
    .filter(parameter => !isTrackingParameter(parameter));
  const query = keptParameters.length > 0 ? `?${keptParameters.join('&')}` : '';
  return url.slice(0, queryIndex) + query + url.slice(queryEndIndex);
}
