import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import { postToApp } from 'src/pageScripts/bridge';
import { buildTextIndex, type TextIndex } from 'src/pageScripts/find/buildTextIndex';
import { createMatchHighlighter } from 'src/pageScripts/find/createMatchHighlighter';
import { createMatchScroller, getVisibleArea } from 'src/pageScripts/find/createMatchScroller';
import { findFirstIndex } from 'src/pageScripts/find/findFirstIndex';
import { createMatchRange, findMatches, type Match } from 'src/pageScripts/find/findMatches';

const REFRESH_DELAY_MS = 300;
const OBSERVER_OPTIONS = { attributes: true, characterData: true, childList: true, subtree: true };

type FindRequest = Extract<PageCommand, { type: 'findText' }>;

export interface FindSession {
  findText(request: FindRequest): void;
  moveToMatch(step: 1 | -1): void;
  close(): void;
}

/** Indexes the page once, and again after it changes, until `close`. */
export function createFindSession(): FindSession {
  const highlighter = createMatchHighlighter();
  const scroller = createMatchScroller();
  const observer = new MutationObserver(() => {
    refreshTimerId ??= window.setTimeout(refreshResult, REFRESH_DELAY_MS);
  });
  let refreshTimerId: number | undefined;
  let request: FindRequest = { type: 'findText', requestId: '', query: '', obscuredHeight: 0 };
  let index = indexPage();
  let matches: Match[] = [];
  let activeIndex = 0;
  /** A live range, which follows the active match while the page changes. */
  let activeRange: Range | null = null;

  function stopObserving(): void {
    observer.disconnect();
    window.clearTimeout(refreshTimerId);
    refreshTimerId = undefined;
  }

  function indexPage(): TextIndex {
    stopObserving();
    const textIndex = buildTextIndex();
    textIndex.roots.forEach(root => observer.observe(root, OBSERVER_OPTIONS));
    return textIndex;
  }

  /** Returns -1 when the text of the active match is no longer in the page. */
  function locateActiveMatch(): number {
    const node = activeRange?.endContainer;
    const nodeOffset = index.nodeOffsets[index.nodes.findIndex(candidate => candidate === node)];
    if (!activeRange || nodeOffset === undefined) {
      return -1;
    }
    const end = nodeOffset + activeRange.endOffset;
    return matches.findIndex(match => match.end === end);
  }

  function updateStaleIndex(): void {
    if (refreshTimerId === undefined && observer.takeRecords().length === 0) {
      return;
    }
    index = indexPage();
    matches = findMatches(index, request.query);
    const locatedIndex = locateActiveMatch();
    activeIndex =
      locatedIndex === -1 ? Math.max(Math.min(activeIndex, matches.length - 1), 0) : locatedIndex;
  }

  /** Wraps to the first match when every match is above the visible area. */
  function findFirstVisibleIndex(): number {
    const { top } = getVisibleArea(request.obscuredHeight);
    const visibleIndex = findFirstIndex(
      matches,
      match => createMatchRange(index, match).getBoundingClientRect().bottom > top,
    );
    return visibleIndex === matches.length ? 0 : visibleIndex;
  }

  function showResult(): void {
    const activeMatch = matches[activeIndex];
    activeRange = activeMatch ? createMatchRange(index, activeMatch) : null;
    highlighter.showMatches(index, matches, activeIndex);
    const { requestId } = request;
    postToApp({ type: 'findResultChanged', requestId, activeIndex, matchCount: matches.length });
  }

  function refreshResult(): void {
    updateStaleIndex();
    showResult();
  }

  function activateMatch(matchIndex: number): void {
    activeIndex = matchIndex;
    const activeMatch = matches[activeIndex];
    if (activeMatch) {
      scroller.scrollToRange(createMatchRange(index, activeMatch), request.obscuredHeight);
    }
    showResult();
  }

  return {
    findText(nextRequest) {
      updateStaleIndex();
      const isSameQuery = nextRequest.query === request.query;
      request = nextRequest;
      matches = findMatches(index, request.query);
      activateMatch(isSameQuery ? activeIndex : findFirstVisibleIndex());
    },
    moveToMatch(step) {
      updateStaleIndex();
      activateMatch(
        matches.length === 0 ? 0 : (activeIndex + step + matches.length) % matches.length,
      );
    },
    close() {
      stopObserving();
      highlighter.removeHighlights();
      scroller.removeSpacer();
    },
  };
}
