import { Parser } from 'htmlparser2';
import { escapeHtml } from 'src/domain/escapeHtml';

function createNameSet(...lines: string[]): Set<string> {
  return new Set(lines.flatMap(line => line.split(' ')));
}

/** Any other element is replaced by its content. */
const ALLOWED_ELEMENTS = createNameSet(
  'h1 h2 h3 h4 h5 h6 p div section article aside blockquote pre figure figcaption hr br img',
  'ul ol li dl dt dd table caption thead tbody tfoot tr th td',
  'a abbr b bdi cite code del dfn em i ins kbd mark q s samp small span strong sub sup time u var',
  'ruby rp rt math mfrac mi mn mo mover mroot mrow msqrt msub msubsup msup mtext munder',
);
const REMOVED_ELEMENTS = createNameSet(
  'annotation audio button canvas iframe noembed noframes noscript object script select style svg',
  'template textarea title video',
);
const VOID_ELEMENTS = createNameSet('br hr img');
const TEXT_ATTRIBUTES = createNameSet('alt colspan dir lang rowspan start title');
const WEB_URL_PATTERN = /^https?:\/\//i;

type Attributes = Record<string, string>;

function isAllowedAttribute(elementName: string, [name, value]: [string, string]): boolean {
  if (elementName === 'a' && name === 'href') {
    return WEB_URL_PATTERN.test(value);
  }
  if (elementName === 'img' && name === 'src') {
    return WEB_URL_PATTERN.test(value) || value.startsWith('data:image/');
  }
  // The document's policy restricts the schemes in `srcset`.
  const isImageAttribute = elementName === 'img' && ['srcset', 'width', 'height'].includes(name);
  return isImageAttribute || TEXT_ATTRIBUTES.has(name);
}

function serializeOpeningTag(elementName: string, attributes: Attributes): string {
  const serializedAttributes = Object.entries(attributes)
    .filter(attribute => isAllowedAttribute(elementName, attribute))
    .map(([name, value]) => ` ${name}="${escapeHtml(value)}"`);
  return `<${elementName}${serializedAttributes.join('')}>`;
}

/**
 * Rewrites `html` from an allowlist. A content security policy alone would leave meta refresh,
 * resource hints, `ping`, forms and the page's own styles in effect.
 */
export function sanitizeArticleHtml(html: string, allowsImages: boolean): string {
  const output: string[] = [];
  /** The number of open elements from the outermost removed one inwards. */
  let removedDepth = 0;
  const isAllowed = (name: string) =>
    ALLOWED_ELEMENTS.has(name) && (allowsImages || name !== 'img');

  new Parser({
    onopentag(name, attributes) {
      if (removedDepth > 0 || REMOVED_ELEMENTS.has(name)) {
        removedDepth += 1;
      } else if (isAllowed(name)) {
        output.push(serializeOpeningTag(name, attributes));
      }
    },
    ontext(text) {
      if (removedDepth === 0) {
        output.push(escapeHtml(text));
      }
    },
    onclosetag(name) {
      if (removedDepth > 0) {
        removedDepth -= 1;
      } else if (isAllowed(name) && !VOID_ELEMENTS.has(name)) {
        output.push(`</${name}>`);
      }
    },
  }).end(html);
  return output.join('');
}
