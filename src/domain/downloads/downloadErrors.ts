export const DOWNLOAD_ERRORS = {
  offline: 'No internet connection',
  noSpace: 'Not enough space',
  interrupted: 'Download interrupted',
  cancelled: 'Cancelled',
  fileMissing: 'File was moved or deleted',
  notSaved: 'Couldn’t save the file',
};

/** Returns null for a 2xx `statusCode`, and for a response that is not HTTP. */
export function getHttpError(statusCode: number | null): string | null {
  if (statusCode === null || (statusCode >= 200 && statusCode < 300)) {
    return null;
  }
  if (statusCode === 401 || statusCode === 403) {
    return `The site refused access (${statusCode})`;
  }
  if (statusCode === 404 || statusCode === 410) {
    return `File not found on the site (${statusCode})`;
  }
  return `The site couldn’t send the file (${statusCode})`;
}
