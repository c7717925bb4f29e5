import type { WebKit } from 'test/webkit/support/startWebKit';

/** Page-side statements that request `url` and call `settle` once it has loaded or failed. */
const LOADERS = {
  // A blocked iframe fires no event, but it does not delay the load event of its parent either.
  document: `const frame = Object.assign(document.createElement('iframe'), { src: url });
    createElement('iframe', { srcdoc: frame.outerHTML });`,
  fetch: `fetch(url, { mode: 'no-cors' }).then(settle, settle);`,
  font: `new FontFace('sample', \`url(\${JSON.stringify(url)})\`).load().then(settle, settle);`,
  image: `createElement('img', { src: url });`,
  media: `createElement('audio', { preload: 'auto', src: url });`,
  script: `createElement('script', { src: url });`,
  stylesheet: `createElement('link', { rel: 'stylesheet', href: url });`,
  websocket: `new WebSocket(url).onerror = settle;`,
  xhr: `const request = new XMLHttpRequest();
    request.onloadend = settle;
    request.open('GET', url);
    request.send();`,
};

type RequestType = keyof typeof LOADERS;

/** Requests `urls` from the current page, and resolves once each has loaded or failed. */
export async function loadResources(
  webKit: WebKit,
  type: RequestType,
  urls: string[],
): Promise<void> {
  await webKit.evaluateExpression(`Promise.allSettled(
    ${JSON.stringify(urls)}.map(url => new Promise(settle => {
      const createElement = (name, properties) => document.body.appendChild(
        Object.assign(document.createElement(name), { onload: settle, onerror: settle }, properties),
      );
      ${LOADERS[type]}
    })),
  ).then(() => null)`);
}
