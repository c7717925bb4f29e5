import { createBlockingStore } from 'src/store/blocking/createBlockingStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { FIXED_RULES_RESPONSE } from 'test/fakes/createFakeRulesApi';
import { createFakeServices } from 'test/fakes/createFakeServices';

export const NEWER_RESPONSE = {
  ...FIXED_RULES_RESPONSE,
  version: '2027.01.10',
  rules: [{ host: 'tracker.example.net', pattern: '' }],
};

/** Pass the `services` of an earlier app to relaunch it. Attached lists do not survive a launch. */
export function createApp(services = createFakeServices()) {
  services.contentBlocker.activeIdentifiers = [];
  const context = createStoreContext(services);
  const blocking = createBlockingStore(context);
  const { contentBlocker } = services;
  return {
    ...context,
    services,
    blocking,
    getToast: () => context.toasts.getState().toast,
    getActiveRules: () =>
      contentBlocker.activeIdentifiers.map(id => contentBlocker.compiledLists.get(id)).join(),
  };
}

export async function launchApp(services = createFakeServices()) {
  const app = createApp(services);
  await app.blocking.getState().startBlocking();
  return app;
}

/** Resolves after every promise that waits for no timer. */
export function flushPromises() {
  return new Promise(setImmediate);
}
