import { matchesAnyUrl } from 'src/domain/blocking/createUrlFilters';
import {
  encodeNetworkRule,
  NON_CANONICAL_HOST_BLOCKS,
  POPUP_EXCEPTION,
  TOP_FRAME_EXCEPTION,
} from 'src/domain/blocking/encodeWebKitRule';
import { splitIntoLists, type CompiledRules, type ForEach } from 'src/domain/blocking/ruleList';
import { networkRuleSchema, type NetworkRule } from 'src/domain/blocking/ruleSchemas';
import { selectExceptions, type EncodedRule } from 'src/domain/blocking/selectExceptions';

/** As a block, such a rule would break every page; as an exception, it would undo every block. */
function matchesEverything({ host, pattern, resourceTypes, ifDomains }: NetworkRule): boolean {
  return matchesAnyUrl(host, pattern) && !resourceTypes && !ifDomains;
}

/**
 * WebKit compiles a list faster when few characters start its hosts. Rules for any host come last
 * and together, since their list needs every exception.
 */
function getSortKey({ host }: NetworkRule): string {
  return host.charAt(0) || '~';
}

function getJson(rules: EncodedRule[]): string[] {
  return rules.map(rule => rule.json);
}

/**
 * An exception only cancels rules of its own list, so each list repeats the exceptions that concern
 * its blocks.
 */
export async function compileNetworkRules(
  values: unknown[],
  forEach: ForEach,
): Promise<CompiledRules> {
  const blocksBySortKey = new Map<string, EncodedRule[]>();
  const exceptions: EncodedRule[] = [];
  let ruleCount = 0;

  function getBlockGroup(rule: NetworkRule): EncodedRule[] {
    const sortKey = getSortKey(rule);
    const blocks = blocksBySortKey.get(sortKey) ?? [];
    blocksBySortKey.set(sortKey, blocks);
    return blocks;
  }

  await forEach(values, value => {
    const rule = networkRuleSchema.safeParse(value).data;
    if (rule && !matchesEverything(rule)) {
      const group = rule.isException ? exceptions : getBlockGroup(rule);
      const namesPopup = rule.resourceTypes?.includes('popup');
      encodeNetworkRule(rule).forEach(json => group.push({ host: rule.host, json, namesPopup }));
      ruleCount += 1;
    }
  });

  const groups = [...blocksBySortKey.keys()].sort().map(key => blocksBySortKey.get(key) ?? []);
  if (groups.length > 0) {
    groups.push(NON_CANONICAL_HOST_BLOCKS.map(json => ({ host: '', json })));
  }
  const lists: string[][] = [];
  for (const blocks of splitIntoLists(new Array<EncodedRule>().concat(...groups))) {
    lists.push([
      ...getJson(blocks.filter(block => !block.namesPopup)),
      POPUP_EXCEPTION,
      ...getJson(blocks.filter(block => block.namesPopup)),
      ...getJson(await selectExceptions(blocks, exceptions, forEach)),
      TOP_FRAME_EXCEPTION,
    ]);
  }
  return { lists, ruleCount };
}
