import { normalizeTitle } from 'src/domain/pages/recordLimits';
import { postToApp } from 'src/pageScripts/bridge';
import { adoptStyleSheet, createStyleSheet } from 'src/pageScripts/styleSheets';

const LONG_PRESS_DURATION_MS = 400;
const MAX_MOVEMENT_POINTS = 10;
const LISTENER_OPTIONS = { capture: true };
/** Selection is disabled only during a press, so that copied text still includes its links. */
const LINK_STYLE_RULES = `
  a[href] { -webkit-touch-callout: none !important; -webkit-user-drag: none !important; }
  a[href]:active { -webkit-user-select: none !important; }
`;

type Link = HTMLAnchorElement | HTMLAreaElement;

function isLink(target: EventTarget): target is Link {
  return target instanceof HTMLAnchorElement || target instanceof HTMLAreaElement;
}

function findWebLink(event: Event): Link | undefined {
  const link = event.composedPath().find(isLink);
  return link && /^https?:/.test(link.href) && !link.isContentEditable ? link : undefined;
}

function getLinkText(link: Link): string {
  return (
    normalizeTitle(link.innerText) ||
    normalizeTitle(link.ariaLabel ?? link.querySelector('img')?.alt ?? link.title)
  );
}

/** iOS has no `contextmenu` event, so the press is timed here and the app shows its own menu. */
export function installLinkLongPress(): void {
  const styleSheet = createStyleSheet(LINK_STYLE_RULES);
  let press: { x: number; y: number; timerId: number } | null = null;
  let suppressesClick = false;

  function endPress(): void {
    window.clearTimeout(press?.timerId);
    press = null;
  }

  function startPress(event: PointerEvent): void {
    endPress();
    suppressesClick = false;
    const link = event.isPrimary && event.button === 0 ? findWebLink(event) : undefined;
    if (!link) {
      return;
    }
    // The link may be in a shadow tree, or the page may have replaced its adopted sheets.
    const root = link.getRootNode();
    adoptStyleSheet(root instanceof ShadowRoot ? root : document, styleSheet);
    const timerId = window.setTimeout(() => {
      suppressesClick = true;
      postToApp({ type: 'linkLongPressed', url: link.href, text: getLinkText(link) });
    }, LONG_PRESS_DURATION_MS);
    press = { x: event.clientX, y: event.clientY, timerId };
  }

  function trackMovement({ clientX, clientY }: PointerEvent): void {
    const scale = window.visualViewport?.scale ?? 1;
    if (press && Math.hypot(clientX - press.x, clientY - press.y) * scale > MAX_MOVEMENT_POINTS) {
      endPress();
    }
  }

  function suppressClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (suppressesClick && !isKeyboardClick) {
      suppressesClick = false;
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }

  function suppressDuringPress(event: Event): void {
    if (press) {
      event.preventDefault();
    }
  }

  function listenToTrustedEvents<Type extends keyof WindowEventMap>(
    type: Type,
    listener: (event: WindowEventMap[Type]) => void,
  ): void {
    window.addEventListener(type, event => event.isTrusted && listener(event), LISTENER_OPTIONS);
  }

  adoptStyleSheet(document, styleSheet);
  listenToTrustedEvents('pointerdown', startPress);
  listenToTrustedEvents('pointermove', trackMovement);
  listenToTrustedEvents('pointerup', endPress);
  listenToTrustedEvents('pointercancel', endPress);
  listenToTrustedEvents('click', suppressClick);
  listenToTrustedEvents('contextmenu', suppressDuringPress);
}
