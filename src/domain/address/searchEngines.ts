import type { SearchEngine } from 'src/domain/settings/settings';
import { URLSearchParams } from 'whatwg-url-minimum';

export const SEARCH_ENGINES: Record<SearchEngine, { name: string; searchUrl: string }> = {
  duckduckgo: { name: 'DuckDuckGo', searchUrl: 'https://duckduckgo.com/' },
  google: { name: 'Google', searchUrl: 'https://www.google.com/search' },
  bing: { name: 'Bing', searchUrl: 'https://www.bing.com/search' },
};

export function buildSearchUrl(query: string, searchEngine: SearchEngine): string {
  return `${SEARCH_ENGINES[searchEngine].searchUrl}?${new URLSearchParams({ q: query })}`;
}
