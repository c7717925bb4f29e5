export interface ContentBlocker {
  /** Compiles WebKit content-blocking JSON into WebKit's store. Rejects when WebKit refuses it. */
  compileRuleList(identifier: string, encodedRules: string): Promise<void>;
  /**
   * Replaces the lists of every current and future page view; an empty array turns blocking off.
   * Resolves to false, and changes nothing, when WebKit's store lacks one of `identifiers`.
   */
  activateRuleLists(identifiers: string[]): Promise<boolean>;
  /** Deletes every compiled list that is not in `retainedIdentifiers`. */
  removeOtherRuleLists(retainedIdentifiers: string[]): Promise<void>;
}
