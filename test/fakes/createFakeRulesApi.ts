import type { components } from 'src/networking/generated/api';
import type { RulesApi } from 'src/services/network';

export const FIXED_RULES_RESPONSE: components['schemas']['RuleSetResponse'] = {
  version: '2027.01.2',
  fetchedAt: '2027-01-05T00:00:00Z',
  rules: [{ host: 'ads.example.com', pattern: '/banner/*' }],
};

export const STALE_RULES_RESPONSE = { ...FIXED_RULES_RESPONSE, version: '2026.12.9' };

export interface FakeRulesApi extends RulesApi {
  /** The next body to resolve with, or the error to reject with. */
  response: unknown;
  requestCount: number;
}

export function createFakeRulesApi(): FakeRulesApi {
  const api: FakeRulesApi = {
    response: FIXED_RULES_RESPONSE,
    requestCount: 0,
    async fetchLatestRules() {
      api.requestCount += 1;
      if (api.response instanceof Error) {
        throw api.response;
      }
      return api.response;
    },
  };
  return api;
}
