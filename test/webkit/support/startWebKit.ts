import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ContentBlocker } from 'src/services/contentBlocker';
import { startDriver } from 'test/webkit/support/startDriver';
import { startLoopbackProxy, type ProxyResponse } from 'test/webkit/support/startLoopbackProxy';

interface ViewOptions {
  /** Injected into the top frame at document start, after `window.ReactNativeWebView`. */
  userScripts?: string[];
  /** False stops the page's own scripts; user scripts and evaluation still work. */
  isJavaScriptEnabled?: boolean;
  width?: number;
  height?: number;
}

export interface WebKit {
  /** The proxy's responses by absolute http(s) URL. Any other URL gets an empty 200 response. */
  responses: Map<string, ProxyResponse>;
  /** The proxy's request log since the last `openView`. */
  requestedUrls: string[];
  /** The strings passed to `ReactNativeWebView.postMessage` since the last `openView`. */
  messages: string[];
  /** WebKit's rule list store. Active lists are attached at each top-frame navigation. */
  contentBlocker: ContentBlocker;
  /** Replaces the view, and empties `requestedUrls` and `messages`. Call it before a load. */
  openView(options?: ViewOptions): Promise<void>;
  /** Resolves after the page's load event, and rejects when the navigation fails. */
  loadUrl(url: string): Promise<void>;
  loadHtml(html: string, baseUrl?: string): Promise<void>;
  /** Resolves to the awaited, JSON-serialised value of `expression`; undefined becomes null. */
  evaluateExpression(expression: string): Promise<unknown>;
  /** Runs statements in the top frame's global scope, like `PageEngine.runScript`. */
  runScript(source: string): Promise<void>;
  /** A top-frame navigation to one of `sites`, or to a subdomain, detaches the rule lists. */
  setExceptedSites(sites: string[]): Promise<void>;
  stop(): Promise<void>;
}

/** Starts WebKitGTK behind a loopback proxy. The working directory must be the repository root. */
export async function startWebKit(): Promise<WebKit> {
  const directory = await mkdtemp(join(tmpdir(), 'pollex-webkit-'));
  const proxy = await startLoopbackProxy();
  const messages: string[] = [];
  const driver = startDriver(proxy.url, directory, message => messages.push(message));

  async function runCommand(name: string, parameters: object): Promise<void> {
    await driver.sendCommand(name, parameters);
  }

  return {
    responses: proxy.responses,
    requestedUrls: proxy.requestedUrls,
    messages,
    contentBlocker: {
      async compileRuleList(identifier, encodedRules) {
        const path = join(directory, `${identifier}.json`);
        await writeFile(path, encodedRules);
        await runCommand('compile_rule_list', { identifier, path });
      },
      activateRuleLists: async identifiers =>
        (await driver.sendCommand('activate_rule_lists', { identifiers })) === true,
      removeOtherRuleLists: identifiers => runCommand('remove_other_rule_lists', { identifiers }),
    },
    async openView({
      userScripts = [],
      isJavaScriptEnabled = true,
      width = 390,
      height = 844,
    } = {}) {
      await runCommand('open_view', {
        user_scripts: userScripts,
        is_javascript_enabled: isJavaScriptEnabled,
        width,
        height,
      });
      proxy.requestedUrls.length = 0;
      messages.length = 0;
    },
    loadUrl: url => runCommand('load_url', { url }),
    loadHtml: (html, baseUrl) => runCommand('load_html', { html, base_url: baseUrl }),
    evaluateExpression: expression =>
      driver.sendCommand('evaluate_script', { source: `return (\n${expression}\n);` }),
    runScript: source => runCommand('run_script', { source }),
    setExceptedSites: sites => runCommand('set_excepted_sites', { sites }),
    async stop() {
      await driver.stop();
      await proxy.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
