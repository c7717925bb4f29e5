import { COMMAND_EVENT_TYPE, type PageCommand } from 'src/domain/pageMessages/pageCommand';

/** Ends in `true`, because WKWebView reports an error for a result that it cannot serialise. */
export function buildCommandScript(command: PageCommand): string {
  const eventType = JSON.stringify(COMMAND_EVENT_TYPE);
  const eventOptions = JSON.stringify({ detail: command });
  return `window.dispatchEvent(new CustomEvent(${eventType}, ${eventOptions})); true;`;
}
