import type { PageCommand } from 'src/domain/pageMessages/pageCommand';
import { postToApp } from 'src/pageScripts/bridge';
import { buildTextIndex, type TextIndex } from 'src/pageScripts/find/buildTextIndex';
import type { MatchHighlighter } from 'src/pageScripts/find/createMatchHighlighter';
import { createMatchScroller, getVisibleArea } from 'src/pageScripts/find/createMatchScroller';
import { findFirstIndex } from 'src/pageScripts/find/findFirstIndex';
import { findMatches } from 'src/pageScripts/find/findMatches';

const REFRESH_DELAY_MS = 300;
const OBSERVER_OPTIONS = { attributes: true, characterData: true, childList: true, subtree: true };

type FindRequest = Extract<PageCommand, { type: 'findText' }>;

export interface FindSession {
  findText(request: FindRequest): void;
  moveToMatch(step: 1 | -1): void;
  close(): void;
}

/** Indexes the page once, and again after it changes, until `close`. */
export function createFindSession(highlighter: MatchHighlighter): FindSession {
  const scroller = createMatchScroller();
  const observer = new MutationObserver(() => {
    refreshTimerId ??= window.setTimeout(refreshResult, REFRESH_DELAY_MS);
  });
  let refreshTimerId: number | undefined;
  let request: FindRequest = { type: 'findText', requestId: '', query: '', obscuredHeight: 0 };
  let index = indexPage();
  let matches = findMatches(index, request.query);
  let activeIndex = 0;
  /** A live range, which follows the active match while the page changes. */
  let activeRange = new Range();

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

  /** Keeps the active match if its text is still in the page, and otherwise its ordinal. */
  function locateActiveMatch(): number {
    const { endContainer, endOffset } = activeRange;
    const nodeOffset = index.nodeOffsets[index.nodes.findIndex(node => node === endContainer)];
    const matchIndex =
      nodeOffset === undefined ? -1 : matches.endOffsets.indexOf(nodeOffset + endOffset);
    const lastIndex = Math.max(matches.endOffsets.length - 1, 0);
    return matchIndex === -1 ? Math.min(activeIndex, lastIndex) : matchIndex;
  }

  function updateStaleIndex(): void {
    if (refreshTimerId !== undefined || observer.takeRecords().length > 0) {
      index = indexPage();
      matches = findMatches(index, request.query);
      activeIndex = locateActiveMatch();
    }
  }

  /** Returns the match count when every match is above the visible area. */
  function findFirstVisibleIndex(): number {
    const { top } = getVisibleArea(request.obscuredHeight);
    return findFirstIndex(
      matches.endOffsets,
      (_offset, matchIndex) =>
        matches.createLiveRange(matchIndex).getBoundingClientRect().bottom > top,
    );
  }

  function showResult(): void {
    activeRange = matches.createLiveRange(activeIndex);
    highlighter.showMatches(index.roots, matches, activeIndex);
    const matchCount = matches.endOffsets.length;
    postToApp({ type: 'findResultChanged', requestId: request.requestId, activeIndex, matchCount });
  }

  function refreshResult(): void {
    updateStaleIndex();
    showResult();
  }

  /** `matchIndex` wraps at both ends. */
  function activateMatch(matchIndex: number): void {
    const matchCount = matches.endOffsets.length;
    activeIndex = matchCount === 0 ? 0 : (matchIndex + matchCount) % matchCount;
    if (matchCount > 0) {
      scroller.scrollToRange(matches.createLiveRange(activeIndex), request.obscuredHeight);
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
      activateMatch(activeIndex + step);
    },
    close() {
      stopObserving();
      highlighter.removeHighlights();
      scroller.removeSpacer();
    },
  };
}
