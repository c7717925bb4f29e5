import type { MatchList } from 'src/pageScripts/find/findMatches';
import { adoptStyleSheet, createStyleSheet } from 'src/pageScripts/styleSheets';

const MATCH_HIGHLIGHT_NAME = 'pollex-match';
const ACTIVE_HIGHLIGHT_NAME = 'pollex-active-match';
const HIGHLIGHT_RULES = `
  ::highlight(${MATCH_HIGHLIGHT_NAME}) { background-color: #fde68a; color: #111827; }
  ::highlight(${ACTIVE_HIGHLIGHT_NAME}) { background-color: #fb923c; color: #111827; }
`;
/** Every match is counted, but only this many on each side of the active one are painted. */
const PAINTED_NEIGHBOR_COUNT = 150;

export interface MatchHighlighter {
  showMatches(roots: DocumentOrShadowRoot[], matches: MatchList, activeIndex: number): void;
  removeHighlights(): void;
}

function removeHighlight(name: string): void {
  // Clearing the ranges repaints them, whether or not the deletion does.
  CSS.highlights.get(name)?.clear();
  CSS.highlights.delete(name);
}

function setHighlight(name: string, ranges: StaticRange[]): void {
  removeHighlight(name);
  CSS.highlights.set(name, new Highlight(...ranges));
}

/** Call it at document start: adopting the style sheet later restyles every element. */
export function createMatchHighlighter(): MatchHighlighter {
  const styleSheet = createStyleSheet(HIGHLIGHT_RULES);
  adoptStyleSheet(document, styleSheet);

  return {
    showMatches(roots, matches, activeIndex) {
      roots.forEach(root => adoptStyleSheet(root, styleSheet));
      const neighborRanges: StaticRange[] = [];
      for (let distance = 1; distance <= PAINTED_NEIGHBOR_COUNT; distance += 1) {
        neighborRanges.push(
          ...matches.getRanges(activeIndex - distance),
          ...matches.getRanges(activeIndex + distance),
        );
      }
      setHighlight(MATCH_HIGHLIGHT_NAME, neighborRanges);
      setHighlight(ACTIVE_HIGHLIGHT_NAME, matches.getRanges(activeIndex));
    },
    removeHighlights() {
      removeHighlight(MATCH_HIGHLIGHT_NAME);
      removeHighlight(ACTIVE_HIGHLIGHT_NAME);
    },
  };
}
