import { decodeHTMLStrict } from 'entities/decode';
import { Tokenizer } from 'htmlparser2';

export interface TagHandler {
  onDoctype(declaration: string): void;
  /** Tag and attribute names are in lower case. */
  onOpenTag(name: string, attributes: Map<string, string>): void;
  onCloseTag(name: string): void;
  onText(text: string): void;
}

/**
 * `markup` runs from the attribute's name to the end of its value. Exports leave `&` unescaped in
 * URLs, so only a reference with its semicolon is decoded: `&reg_id=5` is not `®_id=5`.
 */
function decodeAttribute(markup: string): string {
  const text = markup.slice(markup.indexOf('=') + 1).trim();
  return decodeHTMLStrict(text.startsWith('"') || text.startsWith("'") ? text.slice(1, -1) : text);
}

/**
 * Reports the tags of `html` as they are written. htmlparser2's Parser also tracks open elements,
 * which takes quadratic time on bookmark files, since they never close a `<DT>` or `<p>`.
 * The caller writes consecutive chunks of `html` to the result.
 */
export function createTagTokenizer(html: string, handler: TagHandler): Tokenizer {
  let tagName = '';
  let attributes = new Map<string, string>();
  let attributeName = '';
  let attributeNameEndIndex = 0;
  const readName = (startIndex: number, endIndex: number) =>
    html.slice(startIndex, endIndex).toLowerCase();
  const reportOpenTag = () => handler.onOpenTag(tagName, attributes);
  const ignoreToken = () => undefined;

  return new Tokenizer(
    {},
    {
      ondeclaration: (startIndex, endIndex) => handler.onDoctype(readName(startIndex, endIndex)),
      onopentagname(startIndex, endIndex) {
        tagName = readName(startIndex, endIndex);
        attributes = new Map();
      },
      onattribname(startIndex, endIndex) {
        attributeName = readName(startIndex, endIndex);
        attributeNameEndIndex = endIndex;
      },
      onattribdata: ignoreToken,
      onattribentity: ignoreToken,
      onattribend: (_quote, endIndex) =>
        attributes.set(attributeName, decodeAttribute(html.slice(attributeNameEndIndex, endIndex))),
      onopentagend: reportOpenTag,
      onselfclosingtag: reportOpenTag,
      onclosetag: (startIndex, endIndex) => handler.onCloseTag(readName(startIndex, endIndex)),
      ontext: (startIndex, endIndex) => handler.onText(html.slice(startIndex, endIndex)),
      ontextentity: codePoint => handler.onText(String.fromCodePoint(codePoint)),
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onend: ignoreToken,
    },
  );
}
