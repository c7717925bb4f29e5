import { attributionSchema, versionSchema } from 'src/domain/blocking/ruleSet';
import { z } from 'zod';

const MAX_RULE_COUNT = 400_000;

/** Elements are validated one at a time during compilation, so that an invalid one is skipped. */
export const unvalidatedArraySchema = z.custom<unknown[]>(Array.isArray);

const responseSchema = z.object({
  version: versionSchema,
  fetchedAt: z.string(),
  rules: unvalidatedArraySchema,
  hidingRules: z
    .object({
      generic: unvalidatedArraySchema,
      genericExceptions: unvalidatedArraySchema,
      specific: unvalidatedArraySchema,
      exceptions: unvalidatedArraySchema,
    })
    .optional(),
  attribution: z.array(attributionSchema).optional(),
});

export type RulesResponse = z.infer<typeof responseSchema>;

/** Throws when `body` is malformed or has more than MAX_RULE_COUNT rules. */
export function parseRulesResponse(body: unknown): RulesResponse {
  const response = responseSchema.parse(body);
  const ruleArrays = [response.rules, ...Object.values(response.hidingRules ?? {})];
  const ruleCount = ruleArrays.reduce((sum, rules) => sum + rules.length, 0);
  if (ruleCount > MAX_RULE_COUNT) {
    throw new Error(`ruleCount=${ruleCount} exceeds MAX_RULE_COUNT=${MAX_RULE_COUNT}`);
  }
  return response;
}
