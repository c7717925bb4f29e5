import { removeCredentials } from 'src/domain/address/parseUrl';
import { isRecordableUrl, normalizeTitle } from 'src/domain/pages/recordLimits';
import { savedPageSchema } from 'src/domain/pages/savedPage';
import { liveRecordSchema } from 'src/domain/syncedRecord';
import type { Tab } from 'src/domain/tabs/tab';
import { z } from 'zod';

/** Position, scroll offset and zoom level belong to each device. */
export const tabRecordSchema = liveRecordSchema.extend({
  ...savedPageSchema.shape,
  createdAt: z.number(),
});

export type TabRecord = z.infer<typeof tabRecordSchema>;

export function isSyncedTab(tab: Tab): boolean {
  return !tab.isPrivate && isRecordableUrl(tab.url);
}

export function createTabRecord({ id, url, host, title, createdAt, updatedAt }: Tab): TabRecord {
  const page = { url: removeCredentials(url), host, title: normalizeTitle(title).trim() };
  return { id, updatedAt, deleted: false, ...page, createdAt };
}
