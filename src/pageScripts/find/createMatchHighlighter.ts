import type { TextIndex } from 'src/pageScripts/find/buildTextIndex';
import { getMatchRanges, type Match } from 'src/pageScripts/find/findMatches';
import { adoptStyleSheet, createStyleSheet, removeStyleSheet } from 'src/pageScripts/styleSheets';

const MATCH_HIGHLIGHT_NAME = 'pollex-match';
const ACTIVE_HIGHLIGHT_NAME = 'pollex-active-match';
const HIGHLIGHT_RULES = `
  ::highlight(${MATCH_HIGHLIGHT_NAME}) { background-color: #fde68a; color: #111827; }
  ::highlight(${ACTIVE_HIGHLIGHT_NAME}) { background-color: #fb923c; color: #111827; }
`;
/** Every match is counted, but only this many on each side of the active one are painted. */
const PAINTED_NEIGHBOR_COUNT = 250;

interface MatchHighlighter {
  showMatches(index: TextIndex, matches: Match[], activeIndex: number): void;
  removeHighlights(): void;
}

export function createMatchHighlighter(): MatchHighlighter {
  const styleSheet = createStyleSheet(HIGHLIGHT_RULES);
  const styledRoots = new Set<DocumentOrShadowRoot>();

  function removeHighlight(name: string): void {
    // WebKit repaints the ranges of a highlight that is cleared, but not of one that is deleted.
    CSS.highlights.get(name)?.clear();
    CSS.highlights.delete(name);
  }

  function setHighlight(name: string, index: TextIndex, matches: Match[]): void {
    removeHighlight(name);
    const ranges = matches.flatMap(match => getMatchRanges(index, match));
    CSS.highlights.set(name, new Highlight(...ranges));
  }

  return {
    showMatches(index, matches, activeIndex) {
      for (const root of index.roots) {
        adoptStyleSheet(root, styleSheet);
        styledRoots.add(root);
      }
      setHighlight(MATCH_HIGHLIGHT_NAME, index, [
        ...matches.slice(Math.max(activeIndex - PAINTED_NEIGHBOR_COUNT, 0), activeIndex),
        ...matches.slice(activeIndex + 1, activeIndex + 1 + PAINTED_NEIGHBOR_COUNT),
      ]);
      setHighlight(ACTIVE_HIGHLIGHT_NAME, index, matches.slice(activeIndex, activeIndex + 1));
    },
    removeHighlights() {
      removeHighlight(MATCH_HIGHLIGHT_NAME);
      removeHighlight(ACTIVE_HIGHLIGHT_NAME);
      styledRoots.forEach(root => removeStyleSheet(root, styleSheet));
      styledRoots.clear();
    },
  };
}
