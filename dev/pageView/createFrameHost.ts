import {
  frameMessageSchema,
  type FrameCommand,
  type FrameMessage,
} from 'dev/pageView/frameMessages';
import { getZoomScale } from 'src/domain/pages/getZoomScale';
import type { ZoomLevel } from 'src/domain/tabs/tab';

/** WebKit's layout width for a page without a viewport element. */
const DESKTOP_LAYOUT_WIDTH = 980;

/** Owns the iframe of one tab. */
export interface FrameHost {
  showDocument(html: string, isDesktopWidth: boolean): void;
  setZoomLevel(zoomLevel: ZoomLevel, isAnimated: boolean): void;
  /** Commands wait until the document is parsed. */
  sendCommand(command: FrameCommand): void;
  dispose(): void;
}

export function createFrameHost(
  container: HTMLElement,
  onMessage: (message: FrameMessage) => void,
): FrameHost {
  let iframe = document.createElement('iframe');
  let pendingCommands: FrameCommand[] | null = [];
  let hasDesktopWidth = false;
  let currentZoomLevel: ZoomLevel = 'fit';

  function updateLayout(): void {
    const { clientWidth, clientHeight } = container;
    if (clientWidth === 0) {
      return;
    }
    const layoutWidth = hasDesktopWidth ? Math.max(DESKTOP_LAYOUT_WIDTH, clientWidth) : clientWidth;
    const scale = getZoomScale(currentZoomLevel, clientWidth / layoutWidth);
    iframe.dataset.scale = scale.toFixed(2);
    iframe.style.width = `${layoutWidth}px`;
    iframe.style.height = `${clientHeight / scale}px`;
    iframe.style.transform = `scale(${scale})`;
  }

  function sendCommand(command: FrameCommand): void {
    if (pendingCommands) {
      pendingCommands.push(command);
    } else {
      iframe.contentWindow?.postMessage(command, '*');
    }
  }

  function handleMessage(event: MessageEvent): void {
    const message =
      event.source === iframe.contentWindow ? frameMessageSchema.safeParse(event.data).data : null;
    if (message?.type === 'parsed') {
      const commands = pendingCommands;
      pendingCommands = null;
      commands?.forEach(sendCommand);
    }
    if (message) {
      onMessage(message);
    }
  }

  const resizeObserver = new ResizeObserver(updateLayout);
  resizeObserver.observe(container);
  window.addEventListener('message', handleMessage);

  return {
    showDocument(html, isDesktopWidth) {
      iframe = Object.assign(document.createElement('iframe'), { title: 'Page', srcdoc: html });
      iframe.sandbox.add('allow-scripts', 'allow-forms', 'allow-modals');
      iframe.style.cssText = 'position: absolute; border: 0; transform-origin: 0 0';
      pendingCommands = [];
      hasDesktopWidth = isDesktopWidth;
      currentZoomLevel = 'fit';
      updateLayout();
      container.replaceChildren(iframe);
    },
    setZoomLevel(zoomLevel, isAnimated) {
      currentZoomLevel = zoomLevel;
      iframe.style.transition = isAnimated ? 'transform 200ms' : '';
      updateLayout();
    },
    sendCommand,
    dispose() {
      resizeObserver.disconnect();
      window.removeEventListener('message', handleMessage);
      container.replaceChildren();
    },
  };
}
