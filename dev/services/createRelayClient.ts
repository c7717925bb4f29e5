import {
  OUTCOME_HEADER,
  SESSION_PATH,
  relayOutcomeSchema,
  relaySessionSchema,
  type RelayFailure,
  type ResponseMetadata,
} from 'dev/relay/protocol';

export interface Resource extends ResponseMetadata {
  response: Response;
}

export interface RelayClient {
  /** Never rejects. An aborted request resolves to a failure. */
  fetchResource(
    url: string,
    options?: { isDesktop?: boolean; signal?: AbortSignal },
  ): Promise<Resource | RelayFailure>;
}

export function createRelayClient(isOffline: boolean): RelayClient {
  return {
    async fetchResource(url, { isDesktop = false, signal } = {}) {
      if (isOffline) {
        return { type: 'failure', url, reason: 'offline' };
      }
      try {
        // The session is read for each request because a restart of Vite replaces it.
        const sessionResponse = await fetch(SESSION_PATH, { signal });
        const { origin, token } = relaySessionSchema.parse(await sessionResponse.json());
        const query = new URLSearchParams({ token, url, ...(isDesktop && { desktop: '' }) });
        const response = await fetch(`${origin}/?${query}`, { credentials: 'omit', signal });
        const outcome = relayOutcomeSchema.parse(
          JSON.parse(decodeURIComponent(response.headers.get(OUTCOME_HEADER) ?? '')),
        );
        return outcome.type === 'failure' ? outcome : { ...outcome, response };
      } catch {
        return { type: 'failure', url, reason: navigator.onLine ? 'unreachable' : 'offline' };
      }
    },
  };
}
