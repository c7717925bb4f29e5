import { savedPageSchema, type SavedPage } from 'src/domain/pages/savedPage';
import type { Searchable } from 'src/domain/searchText';
import { liveRecordSchema } from 'src/domain/syncedRecord';
import { z } from 'zod';

export const bookmarkRecordSchema = liveRecordSchema.extend({
  ...savedPageSchema.shape,
  kind: z.enum(['favorite', 'readLater']),
  createdAt: z.number(),
  isRead: z.boolean(),
});

/** The stored and synced form. */
export type BookmarkRecord = z.infer<typeof bookmarkRecordSchema>;
export type BookmarkKind = BookmarkRecord['kind'];

export interface Bookmark extends BookmarkRecord, Searchable {}

export type NewBookmark = SavedPage & Pick<BookmarkRecord, 'kind' | 'createdAt' | 'isRead'>;
