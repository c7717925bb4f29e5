const MAX_SELECTOR_LENGTH = 4096;
const ESCAPES_AND_STRINGS = /\\.|"(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*'/g;
const DELIMITERS = /[()[\]{}"'\\]|\/\*/g;

/**
 * WebKit drops a selector that it cannot parse, but accepts one that ends inside a bracket, string,
 * comment or escape. It then joins the selectors, and that one swallows the rest.
 */
export function isUsableSelector(selector: unknown): selector is string {
  if (typeof selector !== 'string' || selector === '' || selector.length > MAX_SELECTOR_LENGTH) {
    return false;
  }
  const expectedDelimiters: string[] = [];
  for (const delimiter of selector.replace(ESCAPES_AND_STRINGS, '_').match(DELIMITERS) ?? []) {
    if (delimiter === '(' || delimiter === '[') {
      expectedDelimiters.push(delimiter === '(' ? ')' : ']');
    } else if (delimiter !== expectedDelimiters.pop()) {
      return false;
    }
  }
  return expectedDelimiters.length === 0;
}
