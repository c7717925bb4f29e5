import { escapeHtml } from 'src/domain/escapeHtml';

export interface SiteIdentity {
  name: string;
  color: string;
}

const STYLE = `
body { max-width: 680px; margin: 0 auto; padding: 16px 22px 48px; color: #18181b;
  font: 16px/1.6 Georgia, serif; overflow-wrap: break-word }
header, h2, nav, form, figcaption { font-family: system-ui, sans-serif }
header { color: var(--color); font-size: 12px; font-weight: 700; letter-spacing: 0.1em;
  text-transform: uppercase }
h1 { margin: 8px 0 16px; font-size: 27px; line-height: 1.2 }
h2 { margin: 28px 0 8px; font-size: 18px }
a { color: var(--color) }
nav a { display: block; padding: 12px 0; border-bottom: 1px solid #e4e4e7; text-decoration: none }
svg { display: block; width: 100%; border-radius: 12px }
form { display: flex; gap: 8px; margin: 16px 0 }
input { flex: 1; min-width: 0 }
input, button { padding: 10px 14px; border: 1px solid #a1a1aa; border-radius: 10px; font: inherit }`;

/** `title` is text and `body` is HTML. A page that is not responsive has no viewport element. */
export function renderPage(
  { name, color }: SiteIdentity,
  title: string,
  body: string,
  { isResponsive = true, status = 200 } = {},
): Response {
  const viewport = '<meta name="viewport" content="width=device-width, initial-scale=1">';
  const html = `<!doctype html><html lang="en-GB"><meta charset="utf-8">${isResponsive ? viewport : ''}
<title>${escapeHtml(title)}</title><link rel="icon" href="/favicon.ico">
<style>:root { --color: ${color} }${STYLE}</style>
<header>${escapeHtml(name)}</header><main><h1 dir="auto">${escapeHtml(title)}</h1>${body}</main></html>`;
  return new Response(html, { status, headers: { 'content-type': 'text/html; charset=utf-8' } });
}

export function renderFavicon({ color }: SiteIdentity, letter: string): Response {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64">
<rect width="64" height="64" fill="${color}"/><text x="32" y="43" fill="#fff" text-anchor="middle"
font-family="system-ui, sans-serif" font-size="30" font-weight="700">${escapeHtml(letter)}</text></svg>`;
  return new Response(svg, { headers: { 'content-type': 'image/svg+xml' } });
}
