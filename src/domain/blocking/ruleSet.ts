import { parseWebUrl } from 'src/domain/address/parseUrl';
import type { components } from 'src/networking/generated/api';
import { z, type ZodType } from 'zod';

export const versionSchema = z.string().regex(/^\d{4}\.\d{1,2}\.\d{1,9}$/);

const webUrlSchema = z.string().refine(url => parseWebUrl(url) !== null);

export const attributionSchema = z.object({
  authors: z.string(),
  url: webUrlSchema.optional(),
  licenceName: z.string().optional(),
  licenceUrl: webUrlSchema.optional(),
  isConverted: z.boolean(),
}) satisfies ZodType<components['schemas']['Attribution']>;

/** A rule set without its compiled JSON, which is stored under each of `listIdentifiers`. */
export const ruleSetSchema = z.object({
  version: versionSchema,
  /** When this device downloaded the set. */
  fetchedAt: z.number(),
  ruleCount: z.number(),
  attribution: z.array(attributionSchema).nullable(),
  listIdentifiers: z.array(z.string()),
});

export type RuleSet = z.infer<typeof ruleSetSchema>;

/** Compares two `YYYY.MM.N` versions numerically, part by part. */
export function isNewerVersion(version: string, currentVersion: string): boolean {
  const currentParts = currentVersion.split('.');
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - Number(currentParts[index]))
    .find(difference => difference !== 0);
  return firstDifference !== undefined && firstDifference > 0;
}
