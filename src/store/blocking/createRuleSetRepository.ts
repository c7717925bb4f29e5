import { compileRules } from 'src/domain/blocking/compileRules';
import type { RulesResponse } from 'src/domain/blocking/parseRulesResponse';
import { ruleSetSchema, type RuleSet } from 'src/domain/blocking/ruleSet';
import type { StoreContext } from 'src/store/createStoreContext';
import { forEachInSlices } from 'src/store/forEachInSlices';

interface RuleSetRepository {
  readRuleSet(): RuleSet | null;
  /** Replaces the stored set once WebKit has compiled every list. A rejection replaces nothing. */
  installRuleSet(response: RulesResponse): Promise<RuleSet>;
  /** Compiles the stored JSON again, after WebKit's store has lost the lists. */
  rebuildLists(ruleSet: RuleSet): Promise<void>;
  /** Removes the compiled lists and the JSON that are not part of the stored set. */
  removeUnusedLists(): Promise<void>;
}

/** The JSON has its own storage area, which only an update or a rebuild opens. */
export function createRuleSetRepository({ services, database }: StoreContext): RuleSetRepository {
  const { clock, contentBlocker, openStorage } = services;
  const storedRuleSet = database.openValue('browser', 'ruleSet', ruleSetSchema);

  return {
    readRuleSet: () => storedRuleSet.read() ?? null,

    async installRuleSet(response) {
      const { version, attribution = null } = response;
      const { encodedLists, ruleCount } = await compileRules(response, forEachInSlices);
      if (encodedLists.length === 0) {
        throw new Error(`version=${version}: no valid rule blocks or hides anything`);
      }
      const listIdentifiers: string[] = [];
      // One list at a time, which bounds WebKit's peak memory.
      for (const [index, encodedRules] of encodedLists.entries()) {
        const identifier = `rules-${version}-${index}`;
        await contentBlocker.compileRuleList(identifier, encodedRules);
        openStorage('rules').set(identifier, encodedRules);
        listIdentifiers.push(identifier);
      }
      const fetchedAt = clock.getTime();
      const ruleSet = { version, fetchedAt, ruleCount, attribution, listIdentifiers };
      if (!storedRuleSet.write(ruleSet)) {
        throw new Error(`version=${version}: the rule set could not be stored`);
      }
      return ruleSet;
    },

    async rebuildLists({ listIdentifiers }) {
      for (const identifier of listIdentifiers) {
        const encodedRules = openStorage('rules').getString(identifier);
        if (encodedRules === undefined) {
          throw new Error(`identifier=${identifier}: no stored JSON`);
        }
        await contentBlocker.compileRuleList(identifier, encodedRules);
      }
    },

    async removeUnusedLists() {
      const identifiers = storedRuleSet.read()?.listIdentifiers ?? [];
      const storage = openStorage('rules');
      storage
        .getAllKeys()
        .filter(key => !identifiers.includes(key))
        .forEach(key => storage.remove(key));
      await contentBlocker.removeOtherRuleLists(identifiers);
    },
  };
}
