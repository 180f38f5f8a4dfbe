import { existsSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

import { fonts } from '../../src/theme/typography';
import { findCaptures, findFiles, readText } from './projectFiles';

const projectText = readText('ios/Squelch.xcodeproj/project.pbxproj');
const { objects } = parseXcodeProject(projectText);
const targets = Object.values(objects).filter(({ isa }) => isa === 'PBXNativeTarget');
const appTarget = targets.find(({ name }) => name === 'Squelch');
const info = plist.parse(readText('ios/Squelch/Info.plist'));
const entitlements = plist.parse(readText('ios/Squelch/Squelch.entitlements'));

function getPath(objectId) {
  const parentId = Object.keys(objects).find(id => objects[id].children?.includes(objectId));
  return path.posix.join(parentId ? getPath(parentId) : 'ios', objects[objectId].path ?? '');
}

function getPhaseFiles(target, phaseType) {
  const phases = target.buildPhases.map(id => objects[id]).filter(({ isa }) => isa === phaseType);
  return phases.flatMap(phase => phase.files).map(id => getPath(objects[id].fileRef));
}

/** Returns the setting's distinct values over the target's build configurations. */
function getSettingValues(target, name) {
  const { buildConfigurations } = objects[target.buildConfigurationList];
  return [...new Set(buildConfigurations.map(id => objects[id].buildSettings[name]))];
}

test('the project defines every object that it refers to', () => {
  const ids = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test.each(findFiles('ios', /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/))(
  '%s is well-formed',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);

test.each(findFiles('ios', /(imageset|appiconset)\/Contents\.json$/))(
  '%s lists the images beside it',
  filePath => {
    const directory = path.dirname(filePath);
    const imagePaths = JSON.parse(readText(filePath)).images.map(
      ({ filename }) => `${directory}/${filename}`,
    );

    expect(imagePaths.sort()).toEqual(findFiles(directory, /\.png$/).sort());
  },
);

describe.each(targets)('target $name', target => {
  const directory = `ios/${target.name}`;

  test('compiles every source file in its directory', () => {
    const compiledPaths = getPhaseFiles(target, 'PBXSourcesBuildPhase');

    expect(compiledPaths).toEqual(expect.arrayContaining(findFiles(directory, /\.(swift|mm?)$/)));
  });

  test('refers to no missing source file or resource', () => {
    const paths = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
      .flatMap(phaseType => getPhaseFiles(target, phaseType))
      .filter(filePath => !filePath.startsWith('ios/Pods/'));

    expect(paths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  test.each([
    ['INFOPLIST_FILE', /\/Info\.plist$/],
    ['CODE_SIGN_ENTITLEMENTS', /\.entitlements$/],
  ])('sets %s to its own file', (setting, pattern) => {
    const paths = getSettingValues(target, setting).map(value => `ios/${value}`);

    expect(paths).toEqual(findFiles(directory, pattern));
  });
});

test.each(Object.values(fonts))('the app bundles and registers %s', font => {
  expect(getPhaseFiles(appTarget, 'PBXResourcesBuildPhase')).toContain(`assets/fonts/${font}.ttf`);
  expect(info.UIAppFonts).toContain(`${font}.ttf`);
});

test.each([
  'BluetoothAlways',
  'Camera',
  'Microphone',
  'LocationWhenInUse',
  'PhotoLibrary',
  'PhotoLibraryAdd',
])('Info.plist explains the %s permission', permission => {
  expect(info[`NS${permission}UsageDescription`]).toMatch(/^Squelch .+\.$/);
});

test('the app has every capability that PushToTalk requires', () => {
  expect(info.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'push-to-talk']));
  expect(entitlements).toMatchObject({
    'aps-environment': expect.any(String),
    'com.apple.developer.push-to-talk': true,
  });
});

test('a release build allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('both platforms open invite links of the same host', () => {
  const androidHosts = findCaptures(
    readText('android/gradle.properties'),
    /^SQUELCH_LINK_HOST=(.+)$/gm,
  );
  const iosHosts = findCaptures(projectText, /SQUELCH_LINK_HOST = "?([^";]+)/g);

  expect(androidHosts).toHaveLength(1);
  expect([...new Set(iosHosts)]).toEqual(androidHosts);
});

describe('the screen sharing extension', () => {
  const target = targets.find(({ name }) => name === 'ScreenShare');

  test('is embedded in the app', () => {
    expect(getPhaseFiles(appTarget, 'PBXCopyFilesBuildPhase')).toContain(
      getPath(target.productReference),
    );
  });

  test('is the one that the app offers in the picker', () => {
    expect(getSettingValues(target, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      info.RTCScreenSharingExtension,
    ]);
  });

  test.each(['Squelch', 'ScreenShare'])('has its App Group declared by %s', name => {
    const targetInfo = plist.parse(readText(`ios/${name}/Info.plist`));
    const targetEntitlements = plist.parse(readText(`ios/${name}/${name}.entitlements`));

    expect(targetInfo.RTCAppGroupIdentifier).toBe(info.RTCAppGroupIdentifier);
    expect(targetEntitlements['com.apple.security.application-groups']).toEqual([
      info.RTCAppGroupIdentifier,
    ]);
  });
});
