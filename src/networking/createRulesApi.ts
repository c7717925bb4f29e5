import { createHttpClient } from 'src/networking/createHttpClient';
import type { paths } from 'src/networking/generated/api';
import type { RulesApi } from 'src/services/network';

const RULES_PATH: keyof paths = '/rules/latest';
const TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;

export function createRulesApi(apiBaseUrl: string): RulesApi {
  const client = createHttpClient(TIMEOUT_MS);
  return {
    async fetchLatestRules() {
      const controller = new AbortController();
      // On iOS the client's timeout restarts with every received packet; this one is the total.
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const { data } = await client.get<string>(RULES_PATH, {
          baseURL: apiBaseUrl,
          responseType: 'text',
          signal: controller.signal,
          // XMLHttpRequest has no size limit of its own.
          onDownloadProgress: ({ loaded }) => loaded > MAX_RESPONSE_BYTES && controller.abort(),
        });
        if (data.length > MAX_RESPONSE_BYTES) {
          throw new Error(`length=${data.length} exceeds MAX_RESPONSE_BYTES=${MAX_RESPONSE_BYTES}`);
        }
        return JSON.parse(data);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
