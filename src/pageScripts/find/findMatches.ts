import { BLOCK_SEPARATOR, type TextIndex } from 'src/pageScripts/find/buildTextIndex';
import { findFirstIndex } from 'src/pageScripts/find/findFirstIndex';

/** Soft hyphens and zero-width spaces, which a page may put inside any word. */
const INVISIBLE_CHARACTERS_PATTERN = '[\\u00ad\\u200b]*';
/** The iOS keyboard types curly quotation marks; a page may use either form. */
const QUOTATION_MARK_GROUPS = ["'‘’", '"“”'];

/** One letter can have 100,000 matches, so only their ends are stored and ranges are made late. */
export interface MatchList {
  /** The exclusive end of each match in `TextIndex.text`. */
  endOffsets: number[];
  /** Returns one range for each text node, because a range cannot leave a shadow tree. */
  getRanges(matchIndex: number): StaticRange[];
  /** Returns a live, measurable range over the last text node of the match. */
  createLiveRange(matchIndex: number): Range;
}

function getCharacterPattern(character: string): string {
  if (character === ' ') {
    return '\\s+';
  }
  const quotationMarks = QUOTATION_MARK_GROUPS.find(group => group.includes(character));
  return quotationMarks ? `[${quotationMarks}]` : character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');
}

function createQueryPattern(query: string): RegExp {
  const characterPatterns = Array.from(query.replace(/\s+/g, ' '), getCharacterPattern);
  return new RegExp(characterPatterns.join(INVISIBLE_CHARACTERS_PATTERN), 'giu');
}

function getTextRanges({ nodes, nodeOffsets }: TextIndex, start: number, end: number) {
  const firstIndex = Math.max(findFirstIndex(nodeOffsets, offset => offset > start) - 1, 0);
  const endIndex = findFirstIndex(nodeOffsets, offset => offset >= end);
  return nodes.slice(firstIndex, endIndex).map((node, sliceIndex) => {
    const nodeOffset = nodeOffsets[firstIndex + sliceIndex] ?? 0;
    const clampOffset = (offset: number) => Math.min(Math.max(offset - nodeOffset, 0), node.length);
    return new StaticRange({
      startContainer: node,
      startOffset: clampOffset(start),
      endContainer: node,
      endOffset: clampOffset(end),
    });
  });
}

export function findMatches(index: TextIndex, query: string): MatchList {
  const isSearchable = query.trim() !== '' && !query.includes(BLOCK_SEPARATOR);
  const pattern = createQueryPattern(query);
  const endOffsets: number[] = [];
  while (isSearchable && pattern.test(index.text)) {
    endOffsets.push(pattern.lastIndex);
  }

  function getRanges(matchIndex: number): StaticRange[] {
    pattern.lastIndex = endOffsets[matchIndex - 1] ?? 0;
    const match = matchIndex in endOffsets ? pattern.exec(index.text) : null;
    return match ? getTextRanges(index, match.index, pattern.lastIndex) : [];
  }

  return {
    endOffsets,
    getRanges,
    createLiveRange(matchIndex) {
      const range = new Range();
      const lastRange = getRanges(matchIndex).at(-1);
      if (lastRange) {
        range.setStart(lastRange.startContainer, lastRange.startOffset);
        range.setEnd(lastRange.endContainer, lastRange.endOffset);
      }
      return range;
    },
  };
}
