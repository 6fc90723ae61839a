import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { readText, REPOSITORY_ROOT } from './projectFiles';

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-config',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-tts',
];

const EXPECTED_SPEC_FILES = Platform.select({
  ios: ['NotifeeSpec.h', 'RNCConfigSpec.h', 'RNKeychainSpec.h', 'RNPermissionsSpec.h'],
  android: [
    'NativeConfigModuleSpec.java',
    'NativeKeychainManagerSpec.java',
    'NativeNotifeeModuleSpec.java',
    'NativeRNPermissionsSpec.java',
  ],
});

function runReactNativeCli(...args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

test('autolinking finds exactly the native libraries', () => {
  const { dependencies } = JSON.parse(runReactNativeCli('config', '--platform', Platform.OS));

  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[Platform.OS],
  );
  expect(linkedNames.sort()).toEqual(NATIVE_LIBRARIES);
});

test("codegen accepts the libraries' specs", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'salonside-codegen-'));
  try {
    runReactNativeCli('codegen', '--platform', Platform.OS, '--outputPath', outputDirectory);

    const files = readdirSync(outputDirectory, { recursive: true });
    expect(files.map(file => path.basename(file))).toEqual(
      expect.arrayContaining(EXPECTED_SPEC_FILES),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});

describe('the react-native-tts patch', () => {
  test('passes BOOL arguments by value', () => {
    const source = readText('node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m');

    expect(source).not.toContain('(BOOL *)');
  });

  test('removes the jcenter repository', () => {
    expect(readText('node_modules/react-native-tts/android/build.gradle')).not.toContain('jcenter');
  });
});
