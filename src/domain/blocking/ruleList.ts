/**
 * Far below WebKit's limit of 150,000: WebKit parses a list on the main thread, and its peak memory
 * grows with the list. Exceptions are added on top.
 */
const MAX_RULES_PER_LIST = 12_000;

/** Runs `processItem` for each item, and may yield to the event loop between two items. */
export type ForEach = <Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
) => Promise<void>;

export interface CompiledRules {
  /** The JSON text of each WebKit rule of each list. */
  lists: string[][];
  /** The number of valid network rules and selectors. */
  ruleCount: number;
}

export function splitIntoLists<Rule>(rules: Rule[]): Rule[][] {
  const listCount = Math.ceil(rules.length / MAX_RULES_PER_LIST);
  const listLength = Math.ceil(rules.length / listCount);
  return Array.from({ length: listCount }, (_, index) =>
    rules.slice(index * listLength, (index + 1) * listLength),
  );
}
