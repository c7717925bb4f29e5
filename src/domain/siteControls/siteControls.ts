import { getDomain } from 'tldts';
import { z } from 'zod';

export const siteControlsSchema = z.object({
  site: z.string().min(1),
  isAdBlockOff: z.boolean(),
  isDesktop: z.boolean(),
});

export type SiteControls = z.infer<typeof siteControlsSchema>;

/** The registrable domain, so that a choice survives a redirect between `m.` and `www.`. */
export function getSite(host: string): string {
  return getDomain(host, { allowPrivateDomains: true }) ?? host;
}

export function hasCustomControls(controls: SiteControls): boolean {
  return controls.isAdBlockOff || controls.isDesktop;
}
