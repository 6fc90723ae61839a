import { existsSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { fonts } from '../../../src/ui/tokens';
import { listFontFiles, readPngHeader, readText, resolvePath } from './projectFiles';

const ASSET_CATALOG = 'ios/Salonside/Images.xcassets';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const infoPlist = plist.parse(readText('ios/Salonside/Info.plist'));
const privacyManifest = plist.parse(readText('ios/Salonside/PrivacyInfo.xcprivacy'));
const appDelegate = readText('ios/Salonside/AppDelegate.swift');
const project = xcode.project(resolvePath('ios/Salonside.xcodeproj/project.pbxproj')).parseSync();
const { firstTarget: target, uuid: targetId } = project.getFirstTarget();

function removeQuotes(text) {
  return text.replace(/^"|"$/g, '');
}

function getFilePath(fileId) {
  return removeQuotes(project.pbxFileReferenceSection()[fileId].path);
}

function listResourcePaths() {
  const { files } = project.pbxResourcesBuildPhaseObj(targetId);
  return files.map(file => getFilePath(project.pbxBuildFileSection()[file.value].fileRef));
}

describe('Info.plist', () => {
  test('has a purpose string for the camera and the photo library only', () => {
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('profile photo'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('profile photo'),
    });
  });

  test('allows HTTPS only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('registers the salonside scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['salonside']);
  });

  test('is portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('is light', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('excludes cached data from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('lists every text font and the icon font', () => {
    const expectedFonts = [...listFontFiles(), ...listFontFiles(ICON_FONT_DIRECTORY)];

    expect([...infoPlist.UIAppFonts].sort()).toEqual(expectedFonts.sort());
  });

  test.each(Object.values(fonts))('lists a file for the font family %s', fontFamily => {
    expect(infoPlist.UIAppFonts).toContain(`${fontFamily}.ttf`);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares only crash data as not linked to the user', () => {
    const unlinkedTypes = privacyManifest.NSPrivacyCollectedDataTypes.filter(
      entry => !entry.NSPrivacyCollectedDataTypeLinked,
    ).map(entry => entry.NSPrivacyCollectedDataType);

    expect(unlinkedTypes).toEqual(['NSPrivacyCollectedDataTypeCrashData']);
  });
});

describe('Xcode project', () => {
  test('bundles the privacy manifest', () => {
    expect(listResourcePaths()).toContain('Salonside/PrivacyInfo.xcprivacy');
  });

  test('bundles every text font', () => {
    expect(listResourcePaths()).toEqual(expect.arrayContaining(listFontFiles()));
  });

  test('references font files that exist', () => {
    const group = project.pbxGroupByName('Fonts');
    const paths = group.children.map(file =>
      resolvePath('ios', group.path, getFilePath(file.value)),
    );

    expect(paths.filter(existsSync)).toHaveLength(listFontFiles().length);
  });

  test('configures transport security in a build phase', () => {
    const phase = target.buildPhases.find(item => item.comment === 'Configure transport security');
    const { shellScript } = project.hash.project.objects.PBXShellScriptBuildPhase[phase.value];

    expect(shellScript).toContain('$SRCROOT/configure-transport-security.sh');
  });

  test.each(['Debug', 'Release'])('%s has the version of package.json', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
  });
});

describe('sources', () => {
  test('the Podfile compiles only the camera permission handler', () => {
    expect(readText('ios/Podfile')).toMatch(/^setup_permissions\(\['Camera'\]\)$/m);
  });

  test('AppDelegate renders the component that index.js registers', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test('AppDelegate passes links to React Native', () => {
    expect(appDelegate).toContain('RCTLinkingManager.application(application, open: url');
  });

  test('the app icon is 1024 pixels wide without an alpha channel', () => {
    const { images } = JSON.parse(readText(ASSET_CATALOG, 'AppIcon.appiconset/Contents.json'));

    expect(readPngHeader(ASSET_CATALOG, 'AppIcon.appiconset', images[0].filename)).toEqual({
      width: 1024,
      hasAlpha: false,
    });
  });

  test("the launch screen's image is in the asset catalog", () => {
    const [, name] = readText('ios/Salonside/LaunchScreen.storyboard').match(/ image="(\w+)"/);
    const imageSet = `${ASSET_CATALOG}/${name}.imageset`;
    const { images } = JSON.parse(readText(imageSet, 'Contents.json'));

    expect(images.map(image => readPngHeader(imageSet, image.filename).width)).toEqual([192, 288]);
  });
});
