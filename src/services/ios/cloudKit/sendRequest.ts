import type {
  CloudKitError,
  CloudKitResult,
} from 'modules/pollex-native/specs/NativePollexCloudKit';
import { CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';

const MAX_ATTEMPT_COUNT = 3;
const BACKOFF_SECONDS = 2;
/** After a longer CKErrorRetryAfterKey the request fails, and a later sync repeats it. */
const MAX_DELAY_SECONDS = 60;
const TRANSIENT_CODES = [
  CK_ERROR.networkFailure,
  CK_ERROR.requestRateLimited,
  CK_ERROR.serverResponseLost,
  CK_ERROR.serviceUnavailable,
  CK_ERROR.zoneBusy,
];

function isTransientError({ code, retryAfterSeconds }: CloudKitError): boolean {
  // A full account also reports a retry interval, but only the user can free space.
  const hasRetryInterval = retryAfterSeconds !== undefined && code !== CK_ERROR.quotaExceeded;
  return hasRetryInterval || TRANSIENT_CODES.includes(code);
}

/** Repeats `request` after transient errors, and returns the last result. */
export async function sendRequest<Result extends CloudKitResult>(
  request: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const result = await request();
    const delays = result.errors
      .filter(isTransientError)
      .map(error => error.retryAfterSeconds ?? BACKOFF_SECONDS ** attemptCount);
    const delaySeconds = Math.max(...delays);
    if (
      delays.length === 0 ||
      delaySeconds > MAX_DELAY_SECONDS ||
      attemptCount === MAX_ATTEMPT_COUNT
    ) {
      return result;
    }
    await new Promise(resolve => setTimeout(resolve, delaySeconds * 1000));
  }
}
