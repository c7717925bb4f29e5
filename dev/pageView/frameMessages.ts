import { z } from 'zod';

/** What frameBridge.js posts. A page can forge any of these. */
export const frameMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('parsed') }),
  z.object({ type: z.literal('loaded') }),
  z.object({ type: z.literal('titleChanged'), title: z.string() }),
  z.object({ type: z.literal('scrolled'), scrollY: z.number() }),
  z.object({ type: z.literal('messagePosted'), data: z.string() }),
  z.object({ type: z.literal('historyChanged'), url: z.url(), isReplacement: z.boolean() }),
  z.object({ type: z.literal('navigationRequested'), url: z.url(), isNewWindow: z.boolean() }),
  z.object({
    type: z.literal('downloadRequested'),
    url: z.url(),
    fileName: z.string(),
    blob: z.instanceof(Blob).optional(),
  }),
]);

export type FrameMessage = z.infer<typeof frameMessageSchema>;

export type FrameCommand =
  | { type: 'runScript'; source: string }
  | { type: 'scrollToOffset'; scrollY: number; isAnimated: boolean }
  | { type: 'setActive'; isActive: boolean };
