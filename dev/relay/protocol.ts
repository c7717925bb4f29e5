import { z } from 'zod';

/** A path on the preview's origin that returns a `RelaySession`. */
export const SESSION_PATH = '/relay-session';
/** Holds a percent-encoded JSON `RelayOutcome`. */
export const OUTCOME_HEADER = 'x-relay-outcome';

export const relaySessionSchema = z.object({ origin: z.string(), token: z.string() });

export const relayOutcomeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('response'),
    url: z.string(),
    statusCode: z.number(),
    mimeType: z.string(),
    contentDisposition: z.string(),
    bytesTotal: z.number().nullable(),
  }),
  z.object({
    type: z.literal('failure'),
    url: z.string(),
    reason: z.enum(['offline', 'unknownHost', 'timeout', 'certificate', 'unreachable']),
  }),
]);

export type RelaySession = z.infer<typeof relaySessionSchema>;
export type RelayOutcome = z.infer<typeof relayOutcomeSchema>;
export type RelayFailure = Extract<RelayOutcome, { type: 'failure' }>;
export type ResponseMetadata = Extract<RelayOutcome, { type: 'response' }>;
