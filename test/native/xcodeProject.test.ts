import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {
  findProjectFiles,
  POD_DIRECTORY,
  PROJECT_DIRECTORY,
  readProjectFile,
} from 'test/native/support/sourceFiles';
import xcode from 'xcode';

const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');
const ICON_PATH = 'Pollex/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const PNG_COLOR_TYPE_RGB = 2;

const project = xcode.project(`${IOS_DIRECTORY}/Pollex.xcodeproj/project.pbxproj`).parseSync();
const { objects } = project.hash.project;
const info = readPropertyList('Pollex/Info.plist');

function readPropertyList(relativePath) {
  return plist.parse(readProjectFile(`ios/${relativePath}`));
}

/** Each section also holds one comment string per object. */
function getObjects(section) {
  return Object.values(objects[section]).filter(value => typeof value === 'object');
}

/** The paths of the phase's files, relative to the project directory. */
function getBuildPhasePaths(section) {
  return getObjects(section)[0]
    .files.map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef])
    .map(reference => path.join('ios', reference.path.replaceAll('"', '')));
}

function getBuildSettings(name) {
  return getObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings[name] ?? [],
  );
}

test('the target compiles every Swift file', () => {
  expect(getBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
    findProjectFiles('ios/Pollex', /\.swift$/).sort(),
  );
});

test('every bundled resource exists', () => {
  const missingPaths = getBuildPhasePaths('PBXResourcesBuildPhase').filter(
    file => !existsSync(path.join(PROJECT_DIRECTORY, file)),
  );

  expect(missingPaths).toEqual([]);
});

test('every font is bundled', () => {
  expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(findProjectFiles('assets/fonts', /\.ttf$/)),
  );
});

test('every font is registered in Info.plist', () => {
  const fontNames = findProjectFiles('assets/fonts', /\.ttf$/).map(file => path.basename(file));

  expect([...info.UIAppFonts].sort()).toEqual(fontNames.sort());
});

test('the project, the Podfile and the pod share one deployment target', () => {
  const [version, ...otherVersions] = new Set(getBuildSettings('IPHONEOS_DEPLOYMENT_TARGET'));

  expect(otherVersions).toEqual([]);
  expect(readProjectFile('ios/Podfile')).toContain(`platform :ios, '${version}'`);
  expect(readProjectFile(`${POD_DIRECTORY}/PollexNative.podspec`)).toContain(`'${version}'`);
});

test('both configurations are signed with the CloudKit entitlements', () => {
  const entitlements = getBuildSettings('CODE_SIGN_ENTITLEMENTS').map(readPropertyList);

  const expectedEntitlements = {
    'com.apple.developer.icloud-container-identifiers': ['iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)'],
    'com.apple.developer.icloud-services': ['CloudKit'],
  };
  expect(entitlements).toEqual([expectedEntitlements, expectedEntitlements]);
});

test('the scene manifest names the scene delegate', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(readProjectFile(`ios/Pollex/${className}.swift`)).toContain(`class ${className}:`);
});

test('the scene delegate starts the component that index.js registers', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));

  expect(readProjectFile('ios/Pollex/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('plain HTTP is allowed only for web content and the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoadsInWebContent: true,
    NSAllowsLocalNetworking: true,
  });
});

test.each(['Camera', 'Microphone', 'PhotoLibraryAdd', 'LocalNetwork', 'LocationWhenInUse'])(
  'a page can request the %s permission without crashing the app',
  permission => {
    expect(info[`NS${permission}UsageDescription`]).toMatch(/\w/);
  },
);

// App Store Connect rejects the upload otherwise: react-native-fs and react-native-share link PhotoKit.
test('the photo library has a purpose string', () => {
  expect(info.NSPhotoLibraryUsageDescription).toMatch(/\w/);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPropertyList('Pollex/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the storage directory is excluded from backups', () => {
  const [, directoryName] = readProjectFile(
    'src/services/ios/storage/createStorageOpener.ts',
  ).match(/\$\{LibraryDirectoryPath\}\/(\w+)/);

  expect(readProjectFile('ios/Pollex/PrivacyDefaults.swift')).toMatch(
    new RegExp(`browsingDataDirectoryNames = \\[.*"${directoryName}"`),
  );
});

test('the launch screen colour has a light and a dark value', () => {
  const colorSetPath = `ios/Pollex/Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset`;
  const { colors } = JSON.parse(readProjectFile(`${colorSetPath}/Contents.json`));

  expect(colors.map(color => color.appearances?.[0].value)).toEqual([undefined, 'dark']);
});

test('the icon is 1024 pixels square and has no alpha channel', () => {
  const png = readFileSync(path.join(IOS_DIRECTORY, ICON_PATH));

  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }).toEqual(
    { width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB },
  );
});

test('autolinking lists the local pod', () => {
  const output = execFileSync('npx', ['react-native', 'config'], { cwd: PROJECT_DIRECTORY });

  const { dependencies } = JSON.parse(output.toString());

  expect(dependencies['pollex-native'].platforms.ios.podspecPath).toBe(
    path.join(PROJECT_DIRECTORY, POD_DIRECTORY, 'PollexNative.podspec'),
  );
});
