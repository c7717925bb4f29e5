export type LoadFailureReason =
  'offline' | 'unknownHost' | 'timeout' | 'certificate' | 'unreachable' | 'stopped' | 'crashed';

export interface LoadFailure {
  url: string;
  reason: LoadFailureReason;
  /** The http form of `url`, present only when the app assumed its https scheme. */
  httpUrl: string | null;
}
