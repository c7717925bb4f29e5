import { readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';

/** The grammar has neither these macros nor the C++ of the TurboModule glue. */
function removeUnsupportedSyntax(source: string) {
  return source
    .replace(/^NS_ASSUME_NONNULL_\w+/gm, '')
    .replace(/\b(std|facebook::react|ObjCTurboModule)::/g, '')
    .replace('InitParams &', 'InitParams');
}

export type ParseObjectiveC = (source: string) => Node;

export async function loadObjectiveCParser(): Promise<ParseObjectiveC> {
  await Parser.init();
  const grammar = readFileSync(require.resolve('tree-sitter-objc/tree-sitter-objc.wasm'));
  const parser = new Parser().setLanguage(await Language.load(grammar));
  return source => parser.parse(removeUnsupportedSyntax(source)).rootNode;
}

export function findSyntaxErrors(node: Node): string[] {
  if (node.isError || node.isMissing) {
    return [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 60) || node.type}`];
  }
  return node.hasError ? node.children.flatMap(findSyntaxErrors) : [];
}

/** The name of an `@interface`, `@implementation` or `@protocol` node. */
export function getTypeName(node: Node) {
  return node.namedChildren.find(child => child.type === 'identifier').text;
}

export function findType(root: Node, nodeType: string, name: string) {
  return root.descendantsOfType(nodeType).find(node => getTypeName(node) === name);
}

function findMethods(node: Node) {
  return node.descendantsOfType(['method_declaration', 'method_definition']);
}

/** For example, `-loadUrl:url:`. */
function getMethodSelector(method: Node) {
  const parts = method.namedChildren.map(child => {
    if (child.type === 'method_parameter') {
      return ':';
    }
    return child.type === 'identifier' ? child.text : '';
  });
  return method.text[0] + parts.join('');
}

export function getMethodSelectors(node: Node) {
  return findMethods(node).map(getMethodSelector);
}

/** Each selector with its return and parameter types, without nullability and type arguments. */
export function getMethodSignatures(node: Node) {
  return findMethods(node).map(method => {
    const types = method.namedChildren
      .filter(child => child.type === 'method_type' || child.type === 'method_parameter')
      .map(child => (child.type === 'method_type' ? child : child.firstNamedChild).text)
      .map(type => type.replace(/_?\b_?nullable\b|<[^<>]*>|\s/gi, ''));
    return `${getMethodSelector(method)} ${types.join(' ')}`;
  });
}

/** The selector of a `message_expression` node, without a `+` or `-` prefix. */
export function getMessageSelector(message: Node) {
  const parts = message.childrenForFieldName('method');
  // The grammar also lists the operand of a cast argument as a part; no colon follows that one.
  const keywords = parts.filter(part => part.nextSibling?.text === ':');
  return keywords.map(keyword => `${keyword.text}:`).join('') || parts[0].text;
}
