// Entry point of ARTICLE_SCRIPT_SOURCE, which is injected directly before each article command.
import { isProbablyReaderable, Readability } from '@mozilla/readability';
import {
  isWithinByteLimit,
  MAX_ARTICLE_MESSAGE_BYTES,
} from 'src/domain/pageMessages/messageLimits';
import type { PageMessage } from 'src/domain/pageMessages/pageMessage';
import type { ArticleContent } from 'src/domain/reader/article';
import { listenToCommands, postToApp } from 'src/pageScripts/bridge';

/** Chinese and Japanese have no spaces; a pair of their characters counts as one word. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]{1,2}|[^\s\u3040-\u30ff\u3400-\u9fff]+/g;

function parseArticle(): ArticleContent | null {
  // Readability modifies the document that it is given.
  const documentCopy = document.cloneNode(true);
  const article = documentCopy instanceof Document ? new Readability(documentCopy).parse() : null;
  if (!article?.content) {
    return null;
  }
  return {
    title: article.title ?? '',
    byline: article.byline ?? '',
    siteName: article.siteName ?? '',
    language: article.lang ?? '',
    direction: article.dir === 'ltr' || article.dir === 'rtl' ? article.dir : 'auto',
    html: article.content,
    wordCount: article.textContent?.match(WORD_PATTERN)?.length ?? 0,
  };
}

function extractArticle(): ArticleContent | null {
  try {
    return isProbablyReaderable(document) ? parseArticle() : null;
  } catch {
    // Readability assigns to innerHTML, which throws on a page that enforces Trusted Types.
    return null;
  }
}

function postArticle(requestId: string): void {
  const message: PageMessage = { type: 'articleExtracted', requestId, content: extractArticle() };
  const isWithinLimit = isWithinByteLimit(JSON.stringify(message), MAX_ARTICLE_MESSAGE_BYTES);
  postToApp(isWithinLimit ? message : { ...message, content: null });
}

listenToCommands(
  command => {
    if (command.type === 'checkArticle') {
      const isArticle = isProbablyReaderable(document);
      postToApp({ type: 'articleChecked', requestId: command.requestId, isArticle });
    } else if (command.type === 'extractArticle') {
      postArticle(command.requestId);
    }
  },
  { once: true },
);
