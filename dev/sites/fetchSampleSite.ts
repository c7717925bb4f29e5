import type { RelayFailure } from 'dev/relay/protocol';
import { FILES_BODY, fetchSampleFile } from 'dev/sites/fetchSampleFile';
import { NEWS_BODY, NEWS_TITLE } from 'dev/sites/newsArticle';
import { renderFavicon, renderPage } from 'dev/sites/renderPage';
import { SAMPLE_SITES, type SampleSite } from 'dev/sites/sampleSites';
import { setTimeout } from 'node:timers/promises';
import { escapeHtml } from 'src/domain/escapeHtml';

const TIMEOUT_DELAY_MS = 1000;
const SLOW_PAGE_DELAY_MS = 3000;
const TIDE_ROW_COUNT = 60;

function renderTideTable(isDesktop: boolean): string {
  const rows = Array.from({ length: TIDE_ROW_COUNT }, (_, day) => {
    const heights = [0, 1, 2, 3, 4].map(port => (3 + Math.sin(day / 2.4 + port)).toFixed(1));
    return `<tr><td>Day ${day + 1}${heights.map(height => `<td>${height} m`).join('')}`;
  });
  return `<style>body { max-width: none } table { width: 100%; border-collapse: collapse }
td, th { padding: 8px; border-bottom: 1px solid #e4e4e7; text-align: left }</style>
<p>You asked for the ${isDesktop ? 'desktop' : 'mobile'} site.</p>
<table><tr><th>High water<th>North Pier<th>Skerry<th>Long Sound<th>Seal Bay<th>Mainland${rows.join('')}</table>`;
}

function renderTopicPage(site: SampleSite, url: URL): Response {
  const query = url.searchParams.get('q');
  const title = query ? `Results for ${query}` : (site.titles?.[url.pathname] ?? site.name);
  const links = Object.entries(site.titles ?? {})
    .filter(([path]) => path !== url.pathname)
    .map(([path, linkTitle]) => `<a href="${path}">${escapeHtml(linkTitle)}</a>`);
  return renderPage(
    site,
    title,
    `<svg viewBox="0 0 346 140" aria-hidden="true" fill="${site.color}">
  <rect width="346" height="140" opacity=".15"/><circle cx="270" cy="44" r="20" opacity=".5"/>
  <path d="M0 96q60-50 130-8t216-10v62H0z" opacity=".45"/><path d="M0 120q110-44 200-8t146-4v32H0z"/>
</svg>
<p>${escapeHtml(site.summary)}</p>
<form action="/search"><input name="q" aria-label="Search this site"><button>Search</button></form>
<nav>${links.join('')}
  <a href="/notes" onclick="history.pushState(null, '', this.href); document.title = 'Notes'; return false">Notes (no page load)</a>
  <a href="https://news.example/night-ferries">${NEWS_TITLE}</a>
</nav>`,
  );
}

/** Answers for every `.example` host. A host that is not a sample is unknown. */
export async function fetchSampleSite(
  url: URL,
  isDesktop: boolean,
): Promise<Response | RelayFailure['reason']> {
  const host = url.hostname.replace(/^www\./, '');
  switch (host) {
    case 'redirect.example':
      return Response.redirect('https://wiki.example/lighthouse', 302);
    case 'timeout.example':
      return setTimeout(TIMEOUT_DELAY_MS, 'timeout' as const);
    case 'certificate.example':
      return 'certificate';
  }
  const site = SAMPLE_SITES[host];
  if (!site) {
    return 'unknownHost';
  }
  if (host === 'old.example' && url.protocol === 'https:') {
    return 'unreachable';
  }
  if (url.pathname === '/favicon.ico') {
    return renderFavicon(site, host.charAt(0).toUpperCase());
  }
  switch (host) {
    case 'news.example':
      return renderPage(site, NEWS_TITLE, NEWS_BODY);
    case 'desktop.example':
      return renderPage(site, site.name, renderTideTable(isDesktop), { isResponsive: false });
    case 'files.example':
      return url.pathname === '/'
        ? renderPage(site, site.name, FILES_BODY)
        : (fetchSampleFile(url.pathname) ?? renderPage(site, 'Not found', '', { status: 404 }));
    case 'slow.example':
      return setTimeout(SLOW_PAGE_DELAY_MS, renderTopicPage(site, url));
    default:
      return renderTopicPage(site, url);
  }
}
