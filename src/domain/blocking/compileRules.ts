import { compileHidingRules } from 'src/domain/blocking/compileHidingRules';
import { compileNetworkRules } from 'src/domain/blocking/compileNetworkRules';
import type { RulesResponse } from 'src/domain/blocking/parseRulesResponse';
import type { ForEach } from 'src/domain/blocking/ruleList';

interface EncodedRuleSet {
  /** WebKit content-blocking JSON. Empty when no valid rule blocks or hides anything. */
  encodedLists: string[];
  ruleCount: number;
}

/** Converts a response to WebKit rule lists, and skips each invalid rule. */
export async function compileRules(
  { rules, hidingRules }: Pick<RulesResponse, 'rules' | 'hidingRules'>,
  forEach: ForEach,
): Promise<EncodedRuleSet> {
  const network = await compileNetworkRules(rules, forEach);
  const hiding = hidingRules
    ? await compileHidingRules(hidingRules, forEach)
    : { lists: [], ruleCount: 0 };
  const encodedLists: string[] = [];
  await forEach([...network.lists, ...hiding.lists], list => encodedLists.push(`[${list.join()}]`));
  return { encodedLists, ruleCount: network.ruleCount + hiding.ruleCount };
}
