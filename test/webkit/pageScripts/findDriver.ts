import { setUpPageDriver } from 'test/webkit/pageScripts/pageDriver';

const ACTIVE_RANGES = `[...CSS.highlights.get('pollex-active-match')].map(staticRange => {
  const range = new Range();
  range.setStart(staticRange.startContainer, staticRange.startOffset);
  range.setEnd(staticRange.endContainer, staticRange.endOffset);
  return range;
})`;

export function setUpFindDriver() {
  const page = setUpPageDriver();

  /** The last result, as the find field displays it. */
  function getLabel() {
    const message = page.getLastMessage();
    if (message?.type !== 'findResultChanged') {
      return null;
    }
    const { activeIndex, matchCount } = message;
    return matchCount === 0 ? 'No matches' : `${activeIndex + 1} of ${matchCount}`;
  }

  return {
    ...page,
    getLabel,
    async findText(query: string, obscuredHeight = 0) {
      await page.sendCommand({ type: 'findText', requestId: 'request', query, obscuredHeight });
      return getLabel();
    },
    async moveToMatch(step: 1 | -1) {
      await page.sendCommand({ type: 'moveToMatch', step });
      return getLabel();
    },
    getActiveText: () => page.evaluate(`${ACTIVE_RANGES}.join('')`),
    getActiveParentId: () => page.evaluate(`${ACTIVE_RANGES}[0].startContainer.parentElement.id`),
    /** Whether the active match is the topmost content at its position, above `obscuredHeight`. */
    isActiveMatchVisible: (obscuredHeight: number) =>
      page.evaluate(`${ACTIVE_RANGES}.every(range => {
        const { x, y, width, height, bottom } = range.getBoundingClientRect();
        const element = document.elementFromPoint(x + width / 2, y + height / 2);
        return bottom <= innerHeight - ${obscuredHeight} && element === range.startContainer.parentElement;
      })`),
  };
}
