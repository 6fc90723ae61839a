import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies, version } from '../../../package.json';
import { name as appName } from '../../../app.json';
import { colors } from '../../../src/ui/tokens';
import { readPngHeader, readText, resolvePath } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const LIST_ELEMENTS = ['uses-permission', 'intent-filter', 'category', 'exclude', 'color'];

function parseXml(...segments) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && LIST_ELEMENTS.includes(name),
  });
  return parser.parse(readText(...segments));
}

const { manifest } = parseXml('android/app/src/main/AndroidManifest.xml');
const { application } = manifest;
const buildFile = readText('android/app/build.gradle');
const mainActivity = readText('android/app/src/main/java/com/salonside/app/MainActivity.kt');

/** Applies the manifest merger's rule: the app's and its libraries' permissions, less removals. */
function listMergedPermissions() {
  const libraryEntries = Object.keys(dependencies)
    .map(name => resolvePath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => parseXml(path).manifest['uses-permission'] ?? []);
  const entries = [...manifest['uses-permission'], ...libraryEntries];
  const removedNames = entries.filter(entry => entry.node === 'remove').map(entry => entry.name);
  return [...new Set(entries.map(entry => entry.name))]
    .filter(name => !removedNames.includes(name))
    .map(name => name.replace('android.permission.', ''))
    .sort();
}

describe('manifest', () => {
  test("requests only the used permissions after merging the libraries' manifests", () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('opens salonside:// links from a browser', () => {
    expect(application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: 'salonside' },
    });
  });

  test('is portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
  });

  test('can see the speech engines', () => {
    expect(manifest.queries.intent.action.name).toBe('android.intent.action.TTS_SERVICE');
  });

  test('leaves cleartext traffic to the build type', () => {
    expect(application.usesCleartextTraffic).toMatch(/^\$\{usesCleartextTraffic\}$/);
  });

  test('disables backups', () => {
    expect(application.allowBackup).toBe('false');
  });

  test('excludes app data from device-to-device transfer', () => {
    const rules = parseXml(RESOURCES, `${application.dataExtractionRules.slice(1)}.xml`);
    const exclusions = rules['data-extraction-rules']['device-transfer'].exclude;

    expect(exclusions.map(rule => rule.domain)).toEqual(['root', 'file', 'database', 'sharedpref']);
  });

  test("react-native-share's file provider exposes the cache directory", () => {
    const { paths } = parseXml(
      'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
    );

    expect(paths['cache-path'].path).toBe('/');
  });
});

describe('activity', () => {
  test('renders the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  test("installs react-native-screens' fragment factory before restoring state", () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('is edge-to-edge, as KeyboardAvoidingContainer assumes', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });
});

describe('build', () => {
  test('has the version of package.json', () => {
    expect(buildFile).toContain(`versionName "${version}"`);
  });

  test('embeds the .env file', () => {
    expect(buildFile).toMatch(/^apply from: .*react-native-config.*dotenv\.gradle"$/m);
  });

  test('packages src/assets/fonts', () => {
    const [, directory] = buildFile.match(/assets\.srcDir\("(.+)"\)/);

    expect(resolvePath('android/app', directory, 'fonts')).toBe(resolvePath('src/assets/fonts'));
  });

  test('never signs with the debug key', () => {
    expect(buildFile.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test('validates the settings before a release build', () => {
    expect(buildFile).toMatch(/"preReleaseBuild".*dependsOn validateReleaseSettings/);
  });

  test('excludes install attribution', () => {
    expect(buildFile).toContain('exclude group: "com.android.installreferrer"');
  });
});

describe('resources', () => {
  test('use a light theme', () => {
    const [appTheme] = parseXml(RESOURCES, 'values/styles.xml').resources.style;

    expect(appTheme.parent).toBe('Theme.AppCompat.Light.NoActionBar');
  });

  test("use the app's color tokens", () => {
    const entries = parseXml(RESOURCES, 'values/colors.xml').resources.color;

    expect(Object.fromEntries(entries.map(entry => [entry.name, entry['#text']]))).toEqual({
      background: colors.background,
      primary: colors.primary,
      gradient_end: colors.primaryGradientEnd,
      accent_text: colors.accentText,
    });
  });

  test.each(['ic_launcher', 'ic_launcher_round'])('%s has every adaptive layer', name => {
    expect(parseXml(RESOURCES, `mipmap-anydpi-v26/${name}.xml`)['adaptive-icon']).toEqual({
      background: { drawable: '@drawable/ic_launcher_background' },
      foreground: { drawable: '@mipmap/ic_launcher_foreground' },
      monochrome: { drawable: '@mipmap/ic_launcher_foreground' },
    });
  });

  test.each([
    ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_round', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
    ['drawable', 'ic_notification', [24, 36, 48, 72, 96]],
    ['drawable', 'launch_logo', [96, 144, 192, 288, 384]],
  ])('%s/%s exists in every density', (type, name, expectedWidths) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density => readPngHeader(RESOURCES, `${type}-${density}/${name}.png`).width,
    );

    expect(widths).toEqual(expectedWidths);
  });
});
