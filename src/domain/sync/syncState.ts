import { z } from 'zod';

export const syncStateSchema = z.object({
  status: z.enum(['off', 'ok', 'unavailable', 'error']),
  lastPushedAt: z.number().nullable(),
  lastPulledAt: z.number().nullable(),
  /** `newerFormat` means that a newer version of the app has written to the cloud. */
  errorReason: z.enum(['quotaExceeded', 'offline', 'newerFormat', 'other']).nullable(),
  /** Why sync turned itself off. */
  offReason: z.enum(['accountChanged', 'cloudDataDeleted']).nullable(),
  /** Null from when the user turns sync on until it first reaches the cloud. */
  accountId: z.string().nullable(),
  /** The zone that the zone index and `changeToken` describe. Null if the device has never synced. */
  zoneId: z.string().nullable(),
  /** The account that owns `zoneId`. */
  zoneAccountId: z.string().nullable(),
  changeToken: z.string().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'off',
  lastPushedAt: null,
  lastPulledAt: null,
  errorReason: null,
  offReason: null,
  accountId: null,
  zoneId: null,
  zoneAccountId: null,
  changeToken: null,
};
