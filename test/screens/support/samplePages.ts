import type { FakePage } from 'test/screens/support/createFakeWeb';
import { ARTICLE } from 'test/unit/reader/sampleArticle';

export const NEWS_URL = 'https://news.example/ferries';
export const SHOP_URL = 'https://shop.example/';
export const MAPS_URL = 'https://maps.example/';
export const HTTP_URL = 'http://plain.example/';
export const PENDING_URL = 'https://slow.example/';
export const PDF_URL = 'https://files.example/report.pdf';

export const NEWS_PAGE: FakePage = {
  title: 'Night ferries',
  text: 'Local news, harbour news and old news.',
  article: { ...ARTICLE, html: `${ARTICLE.html}<p><a href="${MAPS_URL}">Route map</a></p>` },
};

export const SAMPLE_PAGES: Record<string, FakePage> = {
  [NEWS_URL]: NEWS_PAGE,
  [SHOP_URL]: { title: 'Corner shop' },
  [MAPS_URL]: { title: 'Coast maps' },
  [PENDING_URL]: { isPending: true },
  [PDF_URL]: { title: 'Report', mimeType: 'application/pdf' },
};
