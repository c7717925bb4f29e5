import { adoptStyleSheet, createStyleSheet, removeStyleSheet } from 'src/pageScripts/styleSheets';

/** The share of the visible area's height that a page's sticky header may cover. */
const HEADER_HEIGHT_RATIO = 0.2;
const SCROLLABLE_OVERFLOW_PATTERN = /auto|scroll/;

interface MatchScroller {
  scrollToRange(range: Range, obscuredHeight: number): void;
  removeSpacer(): void;
}

/** The part of the page above `obscuredHeight` (in points), in client coordinates. */
export function getVisibleArea(obscuredHeight: number): DOMRect {
  const { pageLeft, pageTop, width, height, scale } = window.visualViewport ?? {
    pageLeft: window.scrollX,
    pageTop: window.scrollY,
    width: window.innerWidth,
    height: window.innerHeight,
    scale: 1,
  };
  // `height` excludes the keyboard in some engines; `innerHeight` always includes it.
  const visibleHeight = Math.min(height, window.innerHeight - obscuredHeight / scale);
  return new DOMRect(
    pageLeft - window.scrollX,
    pageTop - window.scrollY,
    width,
    Math.max(visibleHeight, 0),
  );
}

/** Returns `first` when the rectangles do not overlap. */
function intersectAreas(first: DOMRect, second: DOMRect): DOMRect {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.right, second.right) - left;
  const height = Math.min(first.bottom, second.bottom) - top;
  return width > 0 && height > 0 ? new DOMRect(left, top, width, height) : first;
}

/** The offset that centres `range` in `area`, on each axis on which it is not yet inside. */
function getScrollOffset(range: Range, area: DOMRect): { left: number; top: number } {
  const { left, right, top, bottom } = range.getBoundingClientRect();
  const isInsideHorizontally = left >= area.left && right <= area.right;
  const isInsideVertically =
    top >= area.top + area.height * HEADER_HEIGHT_RATIO && bottom <= area.bottom;
  return {
    left: isInsideHorizontally ? 0 : (left + right - area.left - area.right) / 2,
    top: isInsideVertically ? 0 : (top + bottom - area.top - area.bottom) / 2,
  };
}

function getRenderedParent(node: Node): Element | null {
  const slot = node instanceof Element || node instanceof Text ? node.assignedSlot : null;
  return (
    slot ?? (node.parentNode instanceof ShadowRoot ? node.parentNode.host : node.parentElement)
  );
}

function scrollContainers(range: Range, visibleArea: DOMRect): void {
  let element = getRenderedParent(range.startContainer);
  while (element && element !== document.documentElement) {
    if (SCROLLABLE_OVERFLOW_PATTERN.test(getComputedStyle(element).overflow)) {
      const area = intersectAreas(element.getBoundingClientRect(), visibleArea);
      element.scrollBy({ ...getScrollOffset(range, area), behavior: 'instant' });
    }
    element = getRenderedParent(element);
  }
}

export function createMatchScroller(): MatchScroller {
  const spacerStyleSheet = createStyleSheet('');

  /** Lets a match in the last lines of the page scroll above the keyboard. */
  function extendPage(pageHeight: number): void {
    spacerStyleSheet.replaceSync(
      `:root::after { content: ''; position: absolute; top: ${pageHeight}px; padding: 1px; }`,
    );
    adoptStyleSheet(document, spacerStyleSheet);
  }

  return {
    scrollToRange(range, obscuredHeight) {
      scrollContainers(range, getVisibleArea(obscuredHeight));
      const offset = getScrollOffset(range, getVisibleArea(obscuredHeight));
      const requiredPageHeight = window.scrollY + offset.top + window.innerHeight;
      if (offset.top > 0 && requiredPageHeight > document.documentElement.scrollHeight) {
        extendPage(requiredPageHeight);
      }
      window.scrollBy({ ...offset, behavior: 'instant' });
    },
    removeSpacer: () => removeStyleSheet(document, spacerStyleSheet),
  };
}
