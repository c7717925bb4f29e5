import type { ContentBlocker } from 'src/services/contentBlocker';

export interface FakeContentBlocker extends ContentBlocker {
  compiledLists: Map<string, string>;
  activeIdentifiers: string[];
  compileCount: number;
  /** While true, every compile rejects. */
  isRefusing: boolean;
}

export function createFakeContentBlocker(): FakeContentBlocker {
  const blocker: FakeContentBlocker = {
    compiledLists: new Map(),
    activeIdentifiers: [],
    compileCount: 0,
    isRefusing: false,
    async compileRuleList(identifier, encodedRules) {
      if (blocker.isRefusing) {
        throw new Error(`identifier=${identifier}: compilation failed`);
      }
      blocker.compileCount += 1;
      blocker.compiledLists.set(identifier, encodedRules);
    },
    async activateRuleLists(identifiers) {
      const hasEveryList = identifiers.every(identifier => blocker.compiledLists.has(identifier));
      if (hasEveryList) {
        blocker.activeIdentifiers = identifiers;
      }
      return hasEveryList;
    },
    async removeOtherRuleLists(retainedIdentifiers) {
      blocker.compiledLists = new Map(
        [...blocker.compiledLists].filter(([identifier]) =>
          retainedIdentifiers.includes(identifier),
        ),
      );
    },
  };
  return blocker;
}
