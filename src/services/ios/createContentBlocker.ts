import type { Spec } from 'modules/pollex-native/specs/NativePollexContentBlocker';
import type { ContentBlocker } from 'src/services/contentBlocker';

export function createContentBlocker(nativeBlocker: Spec): ContentBlocker {
  let lastActivation = Promise.resolve(true);

  return {
    compileRuleList: (identifier, encodedRules) =>
      nativeBlocker.compileRuleList(identifier, encodedRules),
    activateRuleLists(identifiers) {
      // Activations run in order: an empty one needs no lookup and would overtake its predecessor.
      const activateLists = () => nativeBlocker.activateRuleLists(identifiers);
      lastActivation = lastActivation.then(activateLists, activateLists);
      return lastActivation;
    },
    async removeOtherRuleLists(retainedIdentifiers) {
      const identifiers = await nativeBlocker.getRuleListIdentifiers();
      await Promise.all(
        identifiers
          .filter(identifier => !retainedIdentifiers.includes(identifier))
          .map(identifier => nativeBlocker.removeRuleList(identifier)),
      );
    },
  };
}
