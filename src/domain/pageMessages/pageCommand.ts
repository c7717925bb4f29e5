/** The type of the window event that delivers a command to the page scripts. */
export const COMMAND_EVENT_TYPE = 'pollex:command';

/**
 * Each answer repeats the `requestId` of its command. Only the top frame receives that id, so a
 * cross-origin iframe cannot answer in its place.
 */
export type PageCommand =
  | { type: 'findText'; requestId: string; query: string; obscuredHeight: number }
  | { type: 'moveToMatch'; step: 1 | -1 }
  | { type: 'closeFind' }
  | { type: 'getFaviconUrl' | 'checkArticle' | 'extractArticle'; requestId: string };
