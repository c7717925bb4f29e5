import { z } from 'zod';

export const downloadSchema = z.object({
  id: z.string(),
  /** Empty when the source is private, or cannot be requested again. */
  sourceUrl: z.string().regex(/^(https?:\/\/.|$)/),
  /** Empty when the source is private. */
  host: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  bytesTotal: z.number().nonnegative().nullable(),
  bytesDone: z.number().nonnegative(),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  /** Relative to the documents directory, whose absolute path changes on app updates. */
  localPath: z
    .string()
    .regex(/^[^./][^/]*$/)
    .nullable(),
  /** The reason for a failure, in the user's words. */
  error: z.string().nullable(),
  createdAt: z.number(),
});

export type Download = z.infer<typeof downloadSchema>;

export function isInProgress({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}
