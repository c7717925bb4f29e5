import { removeCredentials } from 'src/domain/address/parseUrl';
import { removeTrackingParameters } from 'src/domain/address/removeTrackingParameters';

/** The form in which a serialised `url` is saved, copied or shared. */
export function cleanUrl(url: string): string {
  return removeTrackingParameters(removeCredentials(url));
}
