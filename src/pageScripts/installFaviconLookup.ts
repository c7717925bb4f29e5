import { listenToCommands, postToApp } from 'src/pageScripts/bridge';

const ICON_SELECTOR = 'link[rel~="icon" i], link[rel^="apple-touch-icon" i]';
/** The width of a list tile on a 3x screen. */
const TARGET_WIDTH_PIXELS = 120;
const DEFAULT_ICON_WIDTH_PIXELS = 32;
const DEFAULT_TOUCH_ICON_WIDTH_PIXELS = 180;

/** iOS's image decoder reads PNG, ICO, JPEG, GIF and WebP, but not SVG. */
function isUsableIcon(link: HTMLLinkElement): boolean {
  const isSvg = /svg/i.test(link.type) || /\.svgz?([?#]|$)/i.test(link.href);
  return /^https?:/.test(link.href) && !isSvg;
}

function getWidthMismatch(link: HTMLLinkElement): number {
  const defaultWidth = /apple/i.test(link.rel)
    ? DEFAULT_TOUCH_ICON_WIDTH_PIXELS
    : DEFAULT_ICON_WIDTH_PIXELS;
  const width = parseInt(link.getAttribute('sizes') ?? '', 10) || defaultWidth;
  return Math.abs(Math.log(width / TARGET_WIDTH_PIXELS));
}

function findFaviconUrl(): string | null {
  const [bestIcon] = [...document.querySelectorAll<HTMLLinkElement>(ICON_SELECTOR)]
    .filter(isUsableIcon)
    .sort((first, second) => getWidthMismatch(first) - getWidthMismatch(second));
  return bestIcon?.href ?? null;
}

export function installFaviconLookup(): void {
  listenToCommands(command => {
    if (command.type === 'getFaviconUrl') {
      postToApp({ type: 'faviconUrlFound', requestId: command.requestId, url: findFaviconUrl() });
    }
  });
}
