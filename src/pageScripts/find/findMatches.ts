import { BLOCK_SEPARATOR, type TextIndex } from 'src/pageScripts/find/buildTextIndex';
import { findFirstIndex } from 'src/pageScripts/find/findFirstIndex';

/** Soft hyphens and zero-width spaces, which a page may put inside any word. */
const INVISIBLE_CHARACTERS_PATTERN = '[\\u00ad\\u200b]*';
/** The iOS keyboard types curly quotation marks; a page may use either form. */
const QUOTATION_MARK_GROUPS = ["'‘’", '"“”'];

/** Offsets in `TextIndex.text`; `end` is exclusive. */
export interface Match {
  start: number;
  end: number;
}

function getCharacterPattern(character: string): string {
  if (character === ' ') {
    return '\\s+';
  }
  const quotationMarks = QUOTATION_MARK_GROUPS.find(group => group.includes(character));
  return quotationMarks ? `[${quotationMarks}]` : character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');
}

export function findMatches({ text }: TextIndex, query: string): Match[] {
  if (query.trim() === '' || query.includes(BLOCK_SEPARATOR)) {
    return [];
  }
  const characterPatterns = Array.from(query.replace(/\s+/g, ' '), getCharacterPattern);
  const pattern = new RegExp(characterPatterns.join(INVISIBLE_CHARACTERS_PATTERN), 'giu');
  return Array.from(text.matchAll(pattern), ({ index, 0: matchedText }) => ({
    start: index,
    end: index + matchedText.length,
  }));
}

/** Returns one range for each text node of `match`, because a range cannot leave a shadow tree. */
export function getMatchRanges({ nodes, nodeOffsets }: TextIndex, match: Match): StaticRange[] {
  const firstIndex = Math.max(findFirstIndex(nodeOffsets, offset => offset > match.start) - 1, 0);
  const endIndex = findFirstIndex(nodeOffsets, offset => offset >= match.end);
  return nodes.slice(firstIndex, endIndex).map((node, sliceIndex) => {
    const nodeOffset = nodeOffsets[firstIndex + sliceIndex] ?? 0;
    const clampOffset = (offset: number) => Math.min(Math.max(offset - nodeOffset, 0), node.length);
    return new StaticRange({
      startContainer: node,
      startOffset: clampOffset(match.start),
      endContainer: node,
      endOffset: clampOffset(match.end),
    });
  });
}

/** Returns a measurable range over the last text node of `match`. */
export function createMatchRange(index: TextIndex, match: Match): Range {
  const range = new Range();
  const lastRange = getMatchRanges(index, match).at(-1);
  if (lastRange) {
    range.setStart(lastRange.startContainer, lastRange.startOffset);
    range.setEnd(lastRange.endContainer, lastRange.endOffset);
  }
  return range;
}
