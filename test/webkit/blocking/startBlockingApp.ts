import { createRulesApi } from 'src/networking/createRulesApi';
import { createBlockingStore } from 'src/store/blocking/createBlockingStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { startRulesServer } from 'test/webkit/support/startRulesServer';

/** Takes `filters.txt` through the real server and the app's store into `webKit`. */
export async function startBlockingApp(webKit) {
  const server = await startRulesServer(['test/webkit/blocking/filters.txt']);
  try {
    const context = createStoreContext({
      ...createFakeServices(),
      contentBlocker: webKit.contentBlocker,
      rulesApi: createRulesApi(server.baseUrl),
    });
    const blocking = createBlockingStore(context);
    await blocking.getState().startBlocking();
    return { ...context, blocking };
  } finally {
    await server.stop();
  }
}

export async function setAdBlockOn({ settings, blocking }, adBlockOn) {
  settings.getState().updateSettings({ adBlockOn });
  // Resolves after the activation that the setting has queued.
  await blocking.getState().startBlocking();
}

/** Returns the class names of the elements that `frame`, a page-side expression, does not render. */
export function getHiddenClassNames(webKit, frame = 'window') {
  return webKit.evaluateExpression(`[...${frame}.document.querySelectorAll('[class]')]
    .filter(element => element.getClientRects().length === 0)
    .map(element => element.className)`);
}
