import { createContentBlocker } from 'src/services/ios/createContentBlocker';
import { createFakeTurboModule } from 'test/screens/ios/support/createFakeTurboModule';

function setUpBlocker() {
  const nativeBlocker = createFakeTurboModule('NativePollexContentBlocker');
  return { nativeBlocker, blocker: createContentBlocker(nativeBlocker) };
}

test('turning blocking off does not overtake a slower activation', async () => {
  const { nativeBlocker, blocker } = setUpBlocker();
  let activeIdentifiers;
  nativeBlocker.activateRuleLists.mockImplementation(async identifiers => {
    await Promise.all(identifiers.map(() => new Promise(setImmediate)));
    activeIdentifiers = identifiers;
    return true;
  });

  await Promise.all([blocker.activateRuleLists(['hosts']), blocker.activateRuleLists([])]);

  expect(activeIdentifiers).toEqual([]);
});

test('a failed activation does not prevent the next one', async () => {
  const { nativeBlocker, blocker } = setUpBlocker();
  nativeBlocker.activateRuleLists.mockRejectedValueOnce(new Error()).mockResolvedValue(true);
  await expect(blocker.activateRuleLists(['hosts'])).rejects.toThrow();

  await expect(blocker.activateRuleLists(['hosts'])).resolves.toBe(true);
});

test('only lists that are not retained are removed', async () => {
  const { nativeBlocker, blocker } = setUpBlocker();
  nativeBlocker.getRuleListIdentifiers.mockResolvedValue(['old-hosts', 'new-hosts']);

  await blocker.removeOtherRuleLists(['new-hosts']);

  expect(nativeBlocker.removeRuleList.mock.calls).toEqual([['old-hosts']]);
});
