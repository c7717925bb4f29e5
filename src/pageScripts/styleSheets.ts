/** A constructed style sheet adds no DOM node, and a page's CSP does not apply to it. */
export function createStyleSheet(rules: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules);
  return styleSheet;
}

export function adoptStyleSheet(root: DocumentOrShadowRoot, styleSheet: CSSStyleSheet): void {
  if (!root.adoptedStyleSheets.includes(styleSheet)) {
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, styleSheet];
  }
}

export function removeStyleSheet(root: DocumentOrShadowRoot, styleSheet: CSSStyleSheet): void {
  root.adoptedStyleSheets = root.adoptedStyleSheets.filter(sheet => sheet !== styleSheet);
}
