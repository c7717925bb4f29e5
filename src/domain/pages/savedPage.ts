import { cleanUrl } from 'src/domain/address/cleanUrl';
import { serializeWebUrl } from 'src/domain/address/serializeWebUrl';
import { isRecordableUrl, normalizeTitle } from 'src/domain/pages/recordLimits';
import { z } from 'zod';

/** The fields that bookmarks and history entries share. */
export const savedPageSchema = z.object({
  url: z.string().refine(isRecordableUrl),
  host: z.string(),
  /** Empty when the page has none. */
  title: z.string(),
});

export type SavedPage = z.infer<typeof savedPageSchema>;
export type PageLink = Pick<SavedPage, 'url' | 'title'>;

/** Returns null unless `url` is an http(s) URL within the stored length limit. */
export function createSavedPage({ url, title }: PageLink): SavedPage | null {
  // Checked before parsing too, because parsing a very long URL is slow.
  const parsedUrl = isRecordableUrl(url.trim().toLowerCase()) && serializeWebUrl(url);
  if (!parsedUrl) {
    return null;
  }
  const savedUrl = cleanUrl(parsedUrl.href);
  return isRecordableUrl(savedUrl)
    ? { url: savedUrl, host: parsedUrl.hostname, title: normalizeTitle(title) }
    : null;
}
