import { escapeHtml } from 'src/domain/escapeHtml';
import { estimateReadingMinutes, type Article } from 'src/domain/reader/article';
import { buildReaderStyles, type ReaderAppearance } from 'src/domain/reader/buildReaderStyles';
import { sanitizeArticleHtml } from 'src/domain/reader/sanitizeArticleHtml';

/** `base-uri` and `form-action` do not fall back to `default-src`. */
const TEXT_POLICY =
  "default-src 'none'; base-uri 'none'; form-action 'none'; style-src 'unsafe-inline'";
const IMAGE_POLICY = `${TEXT_POLICY}; img-src https: http: data:`;

interface ReaderOptions extends ReaderAppearance {
  allowsImages: boolean;
  /** Displayed above the title. */
  notice?: string;
}

/** The header names the committed host, because a page can claim any site name. */
function buildHeader({ host, title, byline, siteName, wordCount }: Article): string {
  const details = [byline || siteName, `${estimateReadingMinutes(wordCount)} min read`]
    .filter(Boolean)
    .map(detail => `<bdi>${escapeHtml(detail)}</bdi>`);
  return `<header>
<p class="site">${escapeHtml(host)}</p>
<h1 dir="auto">${escapeHtml(title || host)}</h1>
<p>${details.join(' · ')}</p>
</header>`;
}

export function buildReaderDocument(article: Article, options: ReaderOptions): string {
  const { allowsImages, notice } = options;
  return `<!doctype html>
<html lang="${escapeHtml(article.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${allowsImages ? IMAGE_POLICY : TEXT_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(article.title || article.host)}</title>
<style>${buildReaderStyles(options)}</style>
</head>
<body>
<main>
${notice ? `<p class="notice" role="note" lang="en">${escapeHtml(notice)}</p>` : ''}
${buildHeader(article)}
<article dir="${article.direction}">${sanitizeArticleHtml(article.html, allowsImages)}</article>
</main>
</body>
</html>`;
}
