import FRAME_BRIDGE_SOURCE from 'dev/pageView/frameBridge.js?raw';
import type { Resource } from 'dev/services/createRelayClient';
import { readAsDataUri } from 'dev/services/readAsDataUri';
import { PAGE_SCRIPT_SOURCE } from 'src/pageScripts/generated/sources';

const HTML_TYPE_PATTERN = /^(text\/html|application\/xhtml\+xml)$/;
const DISPLAYABLE_TYPE_PATTERN = /^(image\/|text\/plain|application\/(json|pdf))/;
const FILE_VIEWER_HTML = `<!doctype html><meta name="viewport" content="width=device-width">
<body style="margin: 16px; font: 16px/1.5 system-ui; white-space: pre-wrap">`;
const PDF_NOTICE = 'On the phone, this PDF is displayed here.';

export interface FrameDocument {
  html: string;
  /** False for a page that WebKit lays out at desktop width. */
  isResponsive: boolean;
}

/** WKWebView downloads every response for which this returns false. */
export function isDisplayable({ mimeType, contentDisposition }: Resource): boolean {
  return (
    !/^attachment/i.test(contentDisposition) &&
    (HTML_TYPE_PATTERN.test(mimeType) || DISPLAYABLE_TYPE_PATTERN.test(mimeType))
  );
}

async function parseResource(resource: Resource): Promise<Document> {
  const { mimeType, response } = resource;
  if (HTML_TYPE_PATTERN.test(mimeType)) {
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  }
  const page = new DOMParser().parseFromString(FILE_VIEWER_HTML, 'text/html');
  if (mimeType.startsWith('image/')) {
    const image = page.body.appendChild(page.createElement('img'));
    image.src = await readAsDataUri(resource);
    image.style.maxWidth = '100%';
  } else {
    // Chromium's PDF viewer does not run in a sandboxed iframe.
    page.body.append(mimeType === 'application/pdf' ? PDF_NOTICE : await response.text());
  }
  return page;
}

export async function buildFrameDocument(resource: Resource): Promise<FrameDocument> {
  const page = await parseResource(resource);
  const base = page.createElement('base');
  const declaredBaseUrl = page.querySelector('base[href]')?.getAttribute('href');
  base.href = new URL(declaredBaseUrl ?? '', resource.url).href;
  const style = page.createElement('style');
  style.textContent = 'html { scrollbar-width: none }';
  const script = page.createElement('script');
  script.dataset.url = resource.url;
  script.src = `data:text/javascript;charset=utf-8,${encodeURIComponent(FRAME_BRIDGE_SOURCE + PAGE_SCRIPT_SOURCE)}`;
  // A page's own policy would block `runScript`, and a refresh would bypass the relay.
  page.querySelectorAll('meta[http-equiv]').forEach(element => element.remove());
  page.head.prepend(base, style, script);
  return {
    html: `<!doctype html>${page.documentElement.outerHTML}`,
    isResponsive: page.querySelector('meta[name=viewport]') !== null,
  };
}
