import type { ForEach } from 'src/domain/blocking/ruleList';

export interface EncodedRule {
  /** The host that the rule is limited to, or an empty string for any host. */
  host: string;
  json: string;
  namesPopup?: boolean;
}

/** `a.b.c` gives `a.b.c`, `b.c`, `c` and the empty string, which stands for any host. */
function getEnclosingDomains(host: string): string[] {
  const domains = [host, ''];
  for (let index = host.indexOf('.'); index !== -1; index = host.indexOf('.', index + 1)) {
    domains.push(host.slice(index + 1));
  }
  return domains;
}

/** Returns the `exceptions` that can match the same request as one of `blocks`. */
export async function selectExceptions(
  blocks: EncodedRule[],
  exceptions: EncodedRule[],
  forEach: ForEach,
): Promise<EncodedRule[]> {
  const blockedHosts = new Set<string>();
  const enclosingDomains = new Set<string>();
  await forEach(blocks, ({ host }) => {
    if (!blockedHosts.has(host)) {
      blockedHosts.add(host);
      getEnclosingDomains(host).forEach(domain => enclosingDomains.add(domain));
    }
  });

  const selectedExceptions: EncodedRule[] = [];
  await forEach(exceptions, exception => {
    if (
      enclosingDomains.has(exception.host) ||
      getEnclosingDomains(exception.host).some(domain => blockedHosts.has(domain))
    ) {
      selectedExceptions.push(exception);
    }
  });
  return selectedExceptions;
}
