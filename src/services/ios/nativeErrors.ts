import type { LoadFailureReason } from 'src/domain/pages/loadFailure';
import type { TransferFailureReason } from 'src/services/downloader';

/** The `domain` and `code` of an NSError. */
interface NativeError {
  domain: string;
  code: number;
}

const CANCELLATION_ERRORS = new Set([
  'NSURLErrorDomain:-999', // Cancelled
  'WebKitErrorDomain:102', // Interrupted by a policy decision: a download or an app scheme
  'WebKitErrorDomain:204', // Handled by the media player
]);

const LOAD_FAILURE_REASONS = new Map<string, LoadFailureReason>([
  ['NSURLErrorDomain:-1001', 'timeout'], // TimedOut
  ['NSURLErrorDomain:-1003', 'unknownHost'], // CannotFindHost
  ['NSURLErrorDomain:-1006', 'unknownHost'], // DNSLookupFailed
  ['NSURLErrorDomain:-1009', 'offline'], // NotConnectedToInternet
  ['NSURLErrorDomain:-1018', 'offline'], // InternationalRoamingOff
  ['NSURLErrorDomain:-1019', 'offline'], // CallIsActive
  ['NSURLErrorDomain:-1020', 'offline'], // DataNotAllowed
  ['NSURLErrorDomain:-1200', 'certificate'], // SecureConnectionFailed
  ['NSURLErrorDomain:-1201', 'certificate'], // ServerCertificateHasBadDate
  ['NSURLErrorDomain:-1202', 'certificate'], // ServerCertificateUntrusted
  ['NSURLErrorDomain:-1203', 'certificate'], // ServerCertificateHasUnknownRoot
  ['NSURLErrorDomain:-1204', 'certificate'], // ServerCertificateNotYetValid
  ['NSURLErrorDomain:-1205', 'certificate'], // ClientCertificateRejected
  ['NSURLErrorDomain:-1206', 'certificate'], // ClientCertificateRequired
]);

const NO_SPACE_ERRORS = new Set([
  'NSPOSIXErrorDomain:28', // ENOSPC
  'NSCocoaErrorDomain:640', // FileWriteOutOfSpace
  'NSURLErrorDomain:-3003', // CannotWriteToFile, here always a file in the app's own container
]);

function getErrorKey({ domain, code }: NativeError): string {
  return `${domain}:${code}`;
}

/** Returns null when `error` only reports that the load was stopped or handed over. */
export function getLoadFailureReason(error: NativeError): LoadFailureReason | null {
  const key = getErrorKey(error);
  return CANCELLATION_ERRORS.has(key) ? null : (LOAD_FAILURE_REASONS.get(key) ?? 'unreachable');
}

/** `errors` is an error and its underlying error. */
export function getTransferFailureReason(errors: NativeError[]): TransferFailureReason {
  if (errors.some(error => NO_SPACE_ERRORS.has(getErrorKey(error)))) {
    return 'noSpace';
  }
  const isOffline = errors.some(error => getLoadFailureReason(error) === 'offline');
  return isOffline ? 'offline' : 'interrupted';
}
