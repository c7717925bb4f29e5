import path from 'node:path';
import {
  findSyntaxErrors,
  getMessageSelector,
  getMethodSelectors,
  getTypeName,
  loadObjectiveCParser,
} from 'test/native/support/objectiveC';
import { findPodFiles, readProjectFile } from 'test/native/support/sourceFiles';

const sourcePaths = findPodFiles(/\.(h|m|mm)$/);
const implementationPaths = findPodFiles(/\.m$/);
const headerPaths = findPodFiles(/\.h$/);

let parse;

beforeAll(async () => {
  parse = await loadObjectiveCParser();
});

function parseFile(filePath) {
  return parse(readProjectFile(filePath));
}

function getImportedNames(filePath) {
  return [...readProjectFile(filePath).matchAll(/^#import "(.+)"/gm)].map(match => match[1]);
}

function findHeader(name) {
  return headerPaths.find(headerPath => path.basename(headerPath) === name);
}

/** The file itself and every header of the pod that it imports, directly or not. */
function getVisibleFiles(filePath) {
  return [filePath, ...getImportedNames(filePath).map(findHeader).flatMap(getVisibleFiles)];
}

test('the parser reports a missing semicolon', () => {
  const root = parse('@implementation A\n- (void)run { [self stop] }\n@end');

  expect(findSyntaxErrors(root)).not.toEqual([]);
});

test.each(sourcePaths)('%s parses', filePath => {
  expect(findSyntaxErrors(parseFile(filePath))).toEqual([]);
});

test.each(sourcePaths)('%s imports only headers that exist', filePath => {
  expect(getImportedNames(filePath).filter(name => !findHeader(name))).toEqual([]);
});

test.each(implementationPaths)('%s defines every method of its header', filePath => {
  const headerPath = findHeader(`${path.basename(filePath, '.m')}.h`);
  const declaredSelectors = headerPath ? getMethodSelectors(parseFile(headerPath)) : [];

  expect(getMethodSelectors(parseFile(filePath))).toEqual(
    expect.arrayContaining(declaredSelectors),
  );
});

test.each(sourcePaths)("%s sends the pod's classes only messages that they declare", filePath => {
  const declaredSelectors = getVisibleFiles(filePath)
    .flatMap(visiblePath => getMethodSelectors(parseFile(visiblePath)))
    .map(selector => selector.slice(1));

  const undeclaredSelectors = parseFile(filePath)
    .descendantsOfType('message_expression')
    .filter(message => /^\[?Pollex\w+(\.shared\w+| alloc\])?$/.test(message.firstNamedChild.text))
    .map(getMessageSelector)
    .filter(selector => !['alloc', 'new', 'class', ...declaredSelectors].includes(selector));

  expect(undeclaredSelectors).toEqual([]);
});

test('no two files implement the same class', () => {
  const classNames = sourcePaths.flatMap(filePath =>
    parseFile(filePath).descendantsOfType('class_implementation').map(getTypeName),
  );

  expect(classNames).toEqual([...new Set(classNames)]);
});
