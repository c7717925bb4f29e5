import { z } from 'zod';

export const tabSchema = z.object({
  id: z.string(),
  /** Empty for a blank tab. */
  url: z.string().regex(/^(https?:\/\/.|$)/),
  host: z.string(),
  title: z.string(),
  faviconUrl: z.string().optional(),
  isPrivate: z.boolean(),
  /** Contiguous from 0 within each mode. */
  position: z.int().nonnegative(),
  scrollY: z.number(),
  zoomLevel: z.enum(['fit', 'normal']),
  createdAt: z.number(),
  /** The time of the last change of `url`, plus 1 ms for each change of `title` since. */
  updatedAt: z.number(),
});

export const closedTabSchema = z.object({
  id: z.string(),
  url: tabSchema.shape.url,
  host: z.string(),
  title: z.string(),
  isPrivate: z.literal(false),
  closedAt: z.number(),
  formerPosition: z.int().nonnegative(),
});

export type Tab = z.infer<typeof tabSchema>;
export type ClosedTab = z.infer<typeof closedTabSchema>;
export type ZoomLevel = Tab['zoomLevel'];

export function isBlankTab(tab: Pick<Tab, 'url'>): boolean {
  return tab.url === '';
}
