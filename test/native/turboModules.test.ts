import { combineSchemas } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findType,
  getMessageSelector,
  getMethodSignatures,
  loadObjectiveCParser,
} from 'test/native/support/objectiveC';
import {
  findPodFiles,
  findProjectFiles,
  POD_DIRECTORY,
  PROJECT_DIRECTORY,
  readProjectFile,
} from 'test/native/support/sourceFiles';

const specPaths = findProjectFiles(`${POD_DIRECTORY}/specs`, /^Native.*\.ts$/);
const { modules } = combineSchemas(specPaths.map(file => path.join(PROJECT_DIRECTORY, file)));
const { codegenConfig } = JSON.parse(readProjectFile(`${POD_DIRECTORY}/package.json`));
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pollex-codegen-'));

/** For example, `onUrlChanged { tabId, url }`. */
const declaredEvents = Object.values(modules).flatMap(({ spec, aliasMap }) =>
  spec.eventEmitters.map(({ name, typeAnnotation }) => {
    const { properties } = aliasMap[typeAnnotation.typeAnnotation.name];
    return formatEvent(
      name,
      properties.map(property => property.name),
    );
  }),
);

let parse;

function formatEvent(name, fieldNames) {
  return `${name} { ${fieldNames.sort().join(', ')} }`;
}

function readGeneratedFile(relativePath) {
  const directory = path.join(outputDirectory, 'build/generated/ios/ReactCodegen');
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

function readGeneratedHeader() {
  return readGeneratedFile(`${codegenConfig.name}/${codegenConfig.name}.h`);
}

function findInPod(nodeType) {
  return findPodFiles(/\.(h|m|mm)$/).flatMap(file =>
    parse(readProjectFile(file)).descendantsOfType(nodeType),
  );
}

function getEmittedEvents() {
  return findInPod('message_expression')
    .filter(message => getMessageSelector(message).startsWith('emitOn'))
    .map(message =>
      formatEvent(
        getMessageSelector(message).replace(/^emitOn(\w+):$/, 'on$1'),
        message
          .descendantsOfType('dictionary_pair')
          .map(pair => pair.descendantsOfType('string_content')[0].text),
      ),
    );
}

beforeAll(async () => {
  parse = await loadObjectiveCParser();
  execFileSync(
    'npx',
    ['react-native', 'codegen', '--platform', 'ios', '--outputPath', outputDirectory],
    { cwd: PROJECT_DIRECTORY, stdio: 'pipe' },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('every spec has a provider, and every provider has a spec', () => {
  const moduleNames = Object.values(modules).map(({ moduleName }) => moduleName);

  expect(Object.keys(codegenConfig.ios.modulesProvider).sort()).toEqual(moduleNames.sort());
});

describe.each(Object.keys(modules))('%s', specName => {
  const { moduleName } = modules[specName];
  const className = codegenConfig.ios.modulesProvider[moduleName];

  function readModuleSource() {
    return findPodFiles(new RegExp(`${className}\\.(h|mm)$`))
      .map(readProjectFile)
      .join('\n');
  }

  test('is registered by codegen', () => {
    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"${moduleName}": @"${className}"`,
    );
  });

  test('implements every method of its generated protocol, with the same types', () => {
    const protocolPattern = new RegExp(`@protocol ${specName}Spec [^]*?@end`);
    const expectedSignatures = getMethodSignatures(
      parse(readGeneratedHeader().match(protocolPattern)[0]),
    );

    const implementation = findType(parse(readModuleSource()), 'class_implementation', className);

    expect(expectedSignatures).toHaveLength(modules[specName].spec.methods.length);
    expect(getMethodSignatures(implementation)).toEqual(expect.arrayContaining(expectedSignatures));
  });

  test('returns the module name that JavaScript requests', () => {
    expect(readModuleSource()).toMatch(new RegExp(`moduleName\\s*{\\s*return @"${moduleName}";`));
  });

  test('creates its own generated JSI class', () => {
    expect(readModuleSource()).toContain(`make_shared<facebook::react::${specName}SpecJSI>`);
  });

  if (modules[specName].spec.eventEmitters.length > 0) {
    test('inherits the generated emit methods', () => {
      expect(readModuleSource()).toMatch(new RegExp(`${className}\\s*: ${specName}SpecBase`));
    });
  }
});

test('Objective-C emits exactly the events and fields that the specs declare', () => {
  expect(new Set(getEmittedEvents())).toEqual(new Set(declaredEvents));
});

test('the emitter protocols redeclare exactly the generated emit methods', () => {
  const generatedMethods = readGeneratedHeader().match(/^- \(void\)emitOn.*;$/gm);

  const redeclaredMethods = findInPod('method_declaration')
    .map(method => method.text)
    .filter(text => text.includes('emitOn'));

  expect(redeclaredMethods.sort()).toEqual(generatedMethods.sort());
});
