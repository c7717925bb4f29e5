/** Separates blocks in the indexed text. No query matches it. */
export const BLOCK_SEPARATOR = '\0';

/** Elements whose text is fallback content, metadata or the value of a control. */
const UNRENDERED_TEXT_ELEMENTS = new Set(
  'audio canvas defs desc iframe metadata noscript object script select style textarea title video'.split(
    ' ',
  ),
);
const INLINE_DISPLAY_PATTERN = /^(inline|contents|ruby$)/;

export interface TextIndex {
  /** The page's rendered text, in reading order. */
  text: string;
  nodes: Text[];
  /** The offset in `text` of each of `nodes`. */
  nodeOffsets: number[];
  /** The document and each rendered open shadow root. */
  roots: (Document | ShadowRoot)[];
}

export function buildTextIndex(): TextIndex {
  const index: TextIndex = { text: '', nodes: [], nodeOffsets: [], roots: [document] };

  function addNode(node: Node, isVisible: boolean): void {
    if (node instanceof Element) {
      addElement(node);
    } else if (isVisible && node instanceof Text) {
      index.nodes.push(node);
      index.nodeOffsets.push(index.text.length);
      index.text += node.data;
    }
  }

  function addChildren(element: Element, isVisible: boolean): void {
    if (element instanceof HTMLDetailsElement && !element.open) {
      const summary = element.querySelector(':scope > summary');
      if (summary) {
        addElement(summary);
      }
    } else if (element instanceof HTMLSlotElement && element.assignedNodes().length > 0) {
      element.assignedNodes().forEach(node => addNode(node, isVisible));
    } else {
      const parent = element.shadowRoot ?? element;
      if (parent instanceof ShadowRoot) {
        index.roots.push(parent);
      }
      for (let child = parent.firstChild; child; child = child.nextSibling) {
        addNode(child, isVisible);
      }
    }
  }

  function addElement(element: Element): void {
    if (UNRENDERED_TEXT_ELEMENTS.has(element.localName)) {
      return;
    }
    const style = getComputedStyle(element);
    const { display } = style;
    if (display === 'none') {
      return;
    }
    if (element.localName === 'br') {
      index.text += '\n';
    } else if (INLINE_DISPLAY_PATTERN.test(display)) {
      addChildren(element, style.visibility === 'visible');
    } else if (style.contentVisibility !== 'hidden') {
      index.text += BLOCK_SEPARATOR;
      addChildren(element, style.visibility === 'visible');
      index.text += BLOCK_SEPARATOR;
    }
  }

  addElement(document.documentElement);
  return index;
}
