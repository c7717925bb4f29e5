export interface RulesApi {
  /** Resolves to the parsed, unvalidated body of a 200 response, and rejects otherwise. */
  fetchLatestRules(): Promise<unknown>;
}

export interface FaviconClient {
  /** Resolves to a `data:` URI, or to null when `url` does not serve a usable image. */
  fetchFavicon(url: string): Promise<string | null>;
}
