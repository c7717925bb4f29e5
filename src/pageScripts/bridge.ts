import { COMMAND_EVENT_TYPE, type PageCommand } from 'src/domain/pageMessages/pageCommand';
import type { PageMessage } from 'src/domain/pageMessages/pageMessage';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
  interface WindowEventMap {
    [COMMAND_EVENT_TYPE]: CustomEvent<PageCommand>;
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function listenToCommands(
  listener: (command: PageCommand) => void,
  options?: AddEventListenerOptions,
): void {
  window.addEventListener(COMMAND_EVENT_TYPE, event => listener(event.detail), options);
}
