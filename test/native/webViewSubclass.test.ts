import {
  getMessageSelector,
  getMethodSelectors,
  loadObjectiveCParser,
} from 'test/native/support/objectiveC';
import { findProjectFiles, POD_DIRECTORY, readProjectFile } from 'test/native/support/sourceFiles';

const LIBRARY_DIRECTORY = 'node_modules/react-native-webview/apple';
const PAGE_DIRECTORY = `${POD_DIRECTORY}/ios/Page`;
const UI_VIEW_MEMBERS = ['superview'];

const libraryHeader = readProjectFile(`${LIBRARY_DIRECTORY}/RNCWebViewImpl.h`);
const librarySource = readProjectFile(`${LIBRARY_DIRECTORY}/RNCWebViewImpl.m`);
const subclassSource = readProjectFile(`${PAGE_DIRECTORY}/PollexWebView.m`);
const privateHeader = readProjectFile(`${PAGE_DIRECTORY}/RNCWebViewImpl+Private.h`);

let parse;

beforeAll(async () => {
  parse = await loadObjectiveCParser();
});

/** Reads declarations one at a time: the grammar cannot parse the library's `#if` blocks. */
function getMemberNames(source) {
  const methods = source.match(/^-\s*\([^{;]+/gm).map(declaration => `${declaration};`);
  const selectors = getMethodSelectors(parse(`@interface A\n${methods.join('\n')}\n@end`));
  const properties = [...source.matchAll(/^@property.*\b(\w+);/gm)].map(match => match[1]);
  return [...selectors.map(selector => selector.slice(1)), ...properties];
}

function getSentSelectors(receiver) {
  return parse(subclassSource)
    .descendantsOfType('message_expression')
    .filter(message => message.firstNamedChild.text === receiver)
    .map(getMessageSelector);
}

test('the patch is for the installed version of the library', () => {
  const { version } = JSON.parse(readProjectFile(`${LIBRARY_DIRECTORY}/../package.json`));

  expect(findProjectFiles('patches', /webview/)).toEqual([
    `patches/react-native-webview+${version}.patch`,
  ]);
});

test('the patched wrapper instantiates the subclass', () => {
  const [, className] = subclassSource.match(/@interface (\w+) : RNCWebViewImpl/);

  expect(readProjectFile(`${LIBRARY_DIRECTORY}/RNCWebView.mm`)).toContain(
    `_view = [[(NSClassFromString(@"${className}")`,
  );
});

test('every redeclared private member exists in the library', () => {
  expect(getMemberNames(librarySource)).toEqual(
    expect.arrayContaining(getMemberNames(privateHeader)),
  );
});

test('every method that the subclass overrides is declared', () => {
  const overriddenSelectors = getMemberNames(subclassSource).filter(selector =>
    getMemberNames(librarySource).includes(selector),
  );

  expect([...getMemberNames(libraryHeader), ...getMemberNames(privateHeader)]).toEqual(
    expect.arrayContaining([...overriddenSelectors, ...getSentSelectors('super')]),
  );
});

test('every member that the subclass uses on itself is declared', () => {
  const usedProperties = [...subclassSource.matchAll(/\bself\.(\w+)/g)].map(match => match[1]);

  expect([
    ...[libraryHeader, privateHeader, subclassSource].flatMap(getMemberNames),
    ...UI_VIEW_MEMBERS,
  ]).toEqual(expect.arrayContaining([...usedProperties, ...getSentSelectors('self')]));
});

test("the subclass listens to the library's message handler name", () => {
  const [declaration] = subclassSource.match(/MessageHandlerName = @"\w+"/);

  expect(librarySource).toContain(declaration);
});

test('the wrapper has the property from which the subclass reads the tab id', () => {
  const [, key] = subclassSource.match(/valueForKey:@"(\w+)"/);

  const wrapperBaseHeader = readProjectFile(
    'node_modules/react-native/React/Fabric/Mounting/ComponentViews/View/RCTViewComponentView.h',
  );

  expect(getMemberNames(wrapperBaseHeader)).toContain(key);
});
