import { buildCommandScript } from 'src/domain/pageMessages/buildCommandScript';
import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import { parsePageMessage } from 'src/domain/pageMessages/pageMessage';
import { PAGE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';
import { startWebKit, type WebKit } from 'test/webkit/support/startWebKit';
import { waitUntil } from 'test/webkit/support/waitUntil';

const PAGE_URL = 'https://news.example/2027/story';

/** Registers the hooks that run one WebKit, with the app's page script, for a test file. */
export function setUpPageDriver() {
  let webKit: WebKit;

  beforeAll(async () => {
    webKit = await startWebKit();
  });
  beforeEach(() => webKit.openView({ userScripts: [PAGE_SCRIPT_SOURCE] }));
  afterAll(() => webKit.stop());

  const getLastMessage = () => parsePageMessage(webKit.messages.at(-1) ?? '', true);

  return {
    getWebKit: () => webKit,
    getLastMessage,
    evaluate: (expression: string) => webKit.evaluateExpression(expression),
    async loadPage(html: string, headers: Record<string, string> = {}) {
      webKit.responses.set(PAGE_URL, { body: `<!doctype html>${html}`, headers });
      await webKit.loadUrl(PAGE_URL);
    },
    /** Resolves to the validated answer. */
    async sendCommand(command: PageCommand, librarySource = '') {
      webKit.messages.length = 0;
      await webKit.runScript(librarySource + buildCommandScript(command));
      return command.type === 'closeFind' ? null : waitUntil(getLastMessage);
    },
  };
}
