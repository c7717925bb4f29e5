import { z } from 'zod';

const previewOptionsSchema = z.object({
  data: z.enum(['empty', 'sample', 'extreme', 'large']).default('empty'),
  textScale: z.coerce.number().min(0.5).max(4).default(1),
  offline: z
    .enum(['', '1', 'true', '0', 'false'])
    .transform(value => value !== '0' && value !== 'false')
    .default(false),
  icloud: z.enum(['available', 'unavailable', 'failing', 'full']).default('available'),
  hand: z.enum(['left', 'right']).optional(),
  /** Opened in a new tab at launch. */
  url: z.url({ protocol: /^https?$/ }).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

export function formatPreviewOptions(options: Partial<PreviewOptions>): string {
  const entries = Object.entries(options).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}`;
}
