import { parseRulesResponse } from 'src/domain/blocking/parseRulesResponse';
import { isNewerVersion, type RuleSet } from 'src/domain/blocking/ruleSet';
import { createRuleSetRepository } from 'src/store/blocking/createRuleSetRepository';
import { createUpdateSchedule } from 'src/store/blocking/createUpdateSchedule';
import type { StoreContext } from 'src/store/createStoreContext';
import { createStore, type StoreApi } from 'zustand/vanilla';

const UPDATE_TOASTS = {
  updated: { message: 'Ad-blocking rules updated' },
  unchanged: { message: 'Ad-blocking rules are up to date' },
  failed: { message: 'Couldn’t update the ad-blocking rules. Try again later.', isError: true },
};
const ACTIVATION_ERROR = 'Couldn’t load the ad-blocking rules. Update them in Settings.';

type UpdateResult = keyof typeof UPDATE_TOASTS;

interface BlockingState {
  /** Null before the first download, and after the stored set failed to load. */
  ruleSet: RuleSet | null;
  /** True once pages may load: the stored lists are active, or there are none to wait for. */
  isReady: boolean;
  isRebuilding: boolean;
  isUpdating: boolean;
  /** Activates the stored lists, then checks for an update if one is due. */
  startBlocking(): Promise<void>;
  /** Checks for an update now, and shows the result. */
  updateRules(): Promise<void>;
}

export type BlockingStore = StoreApi<BlockingState>;

export function createBlockingStore(context: StoreContext): BlockingStore {
  const { services, settings, toasts } = context;
  const repository = createRuleSetRepository(context);
  const schedule = createUpdateSchedule(context);
  let lastActivation = Promise.resolve();
  let runningUpdate: Promise<UpdateResult> | null = null;

  const store = createStore<BlockingState>(() => ({
    ruleSet: repository.readRuleSet(),
    isReady: false,
    isRebuilding: false,
    isUpdating: false,
    async startBlocking() {
      await queueActivation();
      await updateIfDue();
    },
    async updateRules() {
      toasts.getState().showToast(UPDATE_TOASTS[await joinUpdate()]);
    },
  }));

  function getEnabledRuleSet(): RuleSet | null {
    return settings.getState().adBlockOn ? store.getState().ruleSet : null;
  }

  async function activateLists(): Promise<void> {
    const ruleSet = getEnabledRuleSet();
    const identifiers = ruleSet?.listIdentifiers ?? [];
    try {
      if (!(await services.contentBlocker.activateRuleLists(identifiers)) && ruleSet) {
        store.setState({ isRebuilding: true });
        await repository.rebuildLists(ruleSet);
        if (!(await services.contentBlocker.activateRuleLists(identifiers))) {
          throw new Error(`version=${ruleSet.version}: WebKit lacks a rebuilt list`);
        }
      }
    } catch {
      // Without a set, the next update installs the server's version even if it is the same.
      store.setState(state => (state.ruleSet === ruleSet ? { ruleSet: null } : state));
      toasts.getState().showError(ACTIVATION_ERROR);
    }
    store.setState({ isReady: true, isRebuilding: false });
  }

  /** Activations run in order, so that the latest setting and rule set always win. */
  function queueActivation(): Promise<void> {
    lastActivation = lastActivation.then(activateLists);
    return lastActivation;
  }

  async function downloadRules(): Promise<UpdateResult> {
    const response = parseRulesResponse(await services.rulesApi.fetchLatestRules());
    const { ruleSet } = store.getState();
    if (ruleSet && !isNewerVersion(response.version, ruleSet.version)) {
      return 'unchanged';
    }
    try {
      store.setState({ ruleSet: await repository.installRuleSet(response) });
      await queueActivation();
      return store.getState().ruleSet ? 'updated' : 'failed';
    } finally {
      // A failed removal only costs disk space, and the next install repeats it.
      await Promise.allSettled([repository.removeUnusedLists()]);
    }
  }

  async function runUpdate(): Promise<UpdateResult> {
    store.setState({ isUpdating: true });
    schedule.recordCheck();
    const result = await downloadRules().catch(() => 'failed' as const);
    runningUpdate = null;
    store.setState({ isUpdating: false });
    return result;
  }

  function joinUpdate(): Promise<UpdateResult> {
    runningUpdate ??= runUpdate();
    return runningUpdate;
  }

  async function updateIfDue(): Promise<void> {
    const isDue = settings.getState().adBlockOn && schedule.isCheckDue();
    if (isDue && (await joinUpdate()) === 'failed') {
      toasts.getState().showToast(UPDATE_TOASTS.failed);
    }
  }

  settings.subscribe(({ adBlockOn }, previous) => {
    if (adBlockOn !== previous.adBlockOn) {
      void store.getState().startBlocking();
    }
  });

  return store;
}
