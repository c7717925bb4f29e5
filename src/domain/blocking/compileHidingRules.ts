import {
  encodeHidingRule,
  encodeNetworkRule,
  SUBRESOURCE_EXCEPTION,
} from 'src/domain/blocking/encodeWebKitRule';
import { isUsableSelector } from 'src/domain/blocking/isUsableSelector';
import type { RulesResponse } from 'src/domain/blocking/parseRulesResponse';
import { splitIntoLists, type CompiledRules, type ForEach } from 'src/domain/blocking/ruleList';
import {
  genericHidingRuleSchema,
  siteHidingRuleSchema,
  urlRuleSchema,
  type HidingRule,
} from 'src/domain/blocking/ruleSchemas';
import type { ZodType } from 'zod';

async function selectValidRules<Rule>(
  values: unknown[],
  schema: ZodType<Rule>,
  forEach: ForEach,
): Promise<Rule[]> {
  const rules: Rule[] = [];
  await forEach(values, value => {
    const rule = schema.safeParse(value).data;
    if (rule) {
      rules.push(rule);
    }
  });
  return rules;
}

function* iterateSelectors(rules: HidingRule[]): Generator<[HidingRule, unknown]> {
  for (const rule of rules) {
    for (const selector of rule.selectors) {
      yield [rule, selector];
    }
  }
}

/** Returns one WebKit rule per selector, since WebKit drops a whole rule for one invalid selector. */
async function encodeSelectors(
  values: unknown[],
  schema: ZodType<HidingRule>,
  forEach: ForEach,
): Promise<string[]> {
  const rules = await selectValidRules(values, schema, forEach);
  const encodedRules: string[] = [];
  await forEach(iterateSelectors(rules), ([rule, selector]) => {
    if (isUsableSelector(selector)) {
      encodedRules.push(encodeHidingRule(rule, selector));
    }
  });
  return encodedRules;
}

async function encodeExceptions(values: unknown[], forEach: ForEach): Promise<string[]> {
  const encodedRules: string[] = [];
  await forEach(await selectValidRules(values, urlRuleSchema, forEach), rule =>
    encodedRules.push(...encodeNetworkRule({ ...rule, isException: true })),
  );
  return encodedRules;
}

/** Returns lists of generic selectors, then lists of site selectors, each with its exceptions. */
export async function compileHidingRules(
  hidingRules: NonNullable<RulesResponse['hidingRules']>,
  forEach: ForEach,
): Promise<CompiledRules> {
  const genericRules = await encodeSelectors(hidingRules.generic, genericHidingRuleSchema, forEach);
  const siteRules = await encodeSelectors(hidingRules.specific, siteHidingRuleSchema, forEach);
  const genericExceptions = await encodeExceptions(hidingRules.genericExceptions, forEach);
  const exceptions = await encodeExceptions(hidingRules.exceptions, forEach);
  const lists = [
    ...splitIntoLists(genericRules).map(rules => rules.concat(genericExceptions)),
    ...splitIntoLists(siteRules),
  ];
  return {
    lists: lists.map(rules => rules.concat(exceptions, SUBRESOURCE_EXCEPTION)),
    ruleCount: genericRules.length + siteRules.length,
  };
}
