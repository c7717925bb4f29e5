/** Without Safari's tokens, Google refuses sign-in. The version is the deployment target's. */
export const SAFARI_APPLICATION_NAME = 'Version/17.2 Safari/605.1.15';

export const DESKTOP_USER_AGENT = `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) ${SAFARI_APPLICATION_NAME}`;
