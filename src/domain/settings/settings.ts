import { z } from 'zod';

export const settingsSchema = z.object({
  searchEngine: z.enum(['duckduckgo', 'google', 'bing']),
  adBlockOn: z.boolean(),
  syncOn: z.boolean(),
  barHidden: z.boolean(),
  handedness: z.enum(['left', 'right']),
  privateMode: z.boolean(),
  gestureGuideDismissed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SearchEngine = Settings['searchEngine'];

export const DEFAULT_SETTINGS: Settings = {
  searchEngine: 'duckduckgo',
  adBlockOn: true,
  syncOn: false,
  barHidden: false,
  handedness: 'right',
  privateMode: false,
  gestureGuideDismissed: false,
};
