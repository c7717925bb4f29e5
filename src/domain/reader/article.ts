import { normalizeTitle } from 'src/domain/pages/recordLimits';
import { z } from 'zod';

const WORDS_PER_MINUTE = 230;

const labelSchema = z.string().transform(normalizeTitle);

/** What a page reports about its article. Every field is untrusted. */
export const articleContentSchema = z.object({
  title: labelSchema,
  byline: labelSchema,
  siteName: labelSchema,
  language: labelSchema,
  direction: z.enum(['ltr', 'rtl', 'auto']),
  /** Not sanitised: display it only through `buildReaderDocument`. */
  html: z.string(),
  wordCount: z.int().nonnegative(),
});

export const articleSchema = articleContentSchema.extend({ url: z.string(), host: z.string() });

export type ArticleContent = z.infer<typeof articleContentSchema>;
export type Article = z.infer<typeof articleSchema>;

export function estimateReadingMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
