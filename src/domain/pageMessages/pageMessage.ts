import {
  isWithinByteLimit,
  MAX_ARTICLE_MESSAGE_BYTES,
  MAX_MESSAGE_BYTES,
} from 'src/domain/pageMessages/messageLimits';
import { articleContentSchema } from 'src/domain/reader/article';
import { z } from 'zod';

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('linkLongPressed'), url: z.string(), text: z.string() }),
  z
    .object({
      type: z.literal('findResultChanged'),
      requestId: z.string(),
      activeIndex: z.int().nonnegative(),
      matchCount: z.int().nonnegative(),
    })
    .refine(({ activeIndex, matchCount }) => activeIndex < Math.max(matchCount, 1)),
  z.object({
    type: z.literal('faviconUrlFound'),
    requestId: z.string(),
    url: z.string().nullable(),
  }),
  z.object({ type: z.literal('articleChecked'), requestId: z.string(), isArticle: z.boolean() }),
  z.object({
    type: z.literal('articleExtracted'),
    requestId: z.string(),
    content: articleContentSchema.nullable(),
  }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseJsonMessage(data: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/**
 * Returns null for `data` that is oversized or is not a page script's message. Data above
 * MAX_MESSAGE_BYTES is parsed only while `isArticleExpected`, and accepted only as an article.
 */
export function parsePageMessage(data: string, isArticleExpected: boolean): PageMessage | null {
  if (isWithinByteLimit(data, MAX_MESSAGE_BYTES)) {
    return parseJsonMessage(data);
  }
  if (!isArticleExpected || !isWithinByteLimit(data, MAX_ARTICLE_MESSAGE_BYTES)) {
    return null;
  }
  const message = parseJsonMessage(data);
  return message?.type === 'articleExtracted' ? message : null;
}
