import { unvalidatedArraySchema } from 'src/domain/blocking/parseRulesResponse';
import type { components } from 'src/networking/generated/api';
import { z, type ZodType } from 'zod';

type ApiSchemas = components['schemas'];

export type NetworkRule = ApiSchemas['NetworkRule'];
/** The selectors are validated one at a time. A generic rule has no `domain`. */
export type HidingRule = Omit<Partial<ApiSchemas['SiteHidingRule']>, 'selectors'> & {
  selectors: unknown[];
};

const MAX_HOST_LENGTH = 253;
const MAX_PATTERN_LENGTH = 2048;
/** Each further `^` can double the number of states in WebKit's automaton. */
const MAX_SEPARATOR_COUNT = 8;

const DNS_NAME_OR_IPV6 = /^(?:[a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[a-f\d:]+\])$/;
const PRINTABLE_ASCII = /^[!-~]*$/;
const HOST_BOUNDARY = /^(?:$|[/^:*])/;

export const RESOURCE_TYPES = [
  'document',
  'image',
  'style-sheet',
  'script',
  'font',
  'media',
  'fetch',
  'websocket',
  'ping',
  'popup',
  'other',
] as const;

function isValidHost(host: string): boolean {
  return host.length <= MAX_HOST_LENGTH && DNS_NAME_OR_IPV6.test(host);
}

function isValidPattern(pattern: string): boolean {
  return (
    pattern.length <= MAX_PATTERN_LENGTH &&
    PRINTABLE_ASCII.test(pattern) &&
    pattern.split('^').length - 1 <= MAX_SEPARATOR_COUNT
  );
}

const domainSchema = z.string().refine(isValidHost);
const domainListSchema = z.array(domainSchema).min(1).optional();

export const urlRuleSchema = z
  .object({
    host: z.string(),
    pattern: z.string(),
    ifDomains: domainListSchema,
    unlessDomains: domainListSchema,
  })
  .refine(
    ({ host, pattern, ifDomains, unlessDomains }) =>
      (host === '' || (isValidHost(host) && HOST_BOUNDARY.test(pattern))) &&
      isValidPattern(pattern) &&
      !(ifDomains && unlessDomains),
  );

export const networkRuleSchema = urlRuleSchema.safeExtend({
  isThirdParty: z.boolean().optional(),
  resourceTypes: z.array(z.enum(RESOURCE_TYPES)).min(1).optional(),
  isException: z.boolean().optional(),
}) satisfies ZodType<NetworkRule>;

export const genericHidingRuleSchema = z.object({
  selectors: unvalidatedArraySchema,
  unlessDomains: domainListSchema,
});

export const siteHidingRuleSchema = genericHidingRuleSchema.extend({ domain: domainSchema });
