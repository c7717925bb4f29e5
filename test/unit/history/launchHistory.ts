import { createStoreContext } from 'src/store/createStoreContext';
import { createHistoryStore } from 'src/store/history/createHistoryStore';
import { createFakeServices } from 'test/fakes/createFakeServices';

/** Pass the `services` of an earlier launch to simulate a relaunch. */
export async function launchHistory(services = createFakeServices()) {
  const context = createStoreContext(services);
  const history = createHistoryStore(context);
  await history.getState().loadHistory();
  return {
    services,
    clock: services.clock,
    getState: history.getState,
    visitUrl: (url: string, title = 'Title') => history.getState().recordVisit({ url, title }),
    getUrls: () => history.getState().entries.map(entry => entry.url),
    getToast: () => context.toasts.getState().toast,
  };
}
