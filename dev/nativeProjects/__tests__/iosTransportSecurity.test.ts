import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolvePath } from './projectFiles';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'salonside-ios-'));
  mkdirSync(path.join(rootDirectory, 'ios'));
  // A stub that prints its arguments, since plutil exists only on macOS.
  writeFileSync(path.join(rootDirectory, 'plutil'), '#!/bin/sh\necho "$@"\n', { mode: 0o755 });
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function runBuildPhase(configuration, apiUrl) {
  writeFileSync(path.join(rootDirectory, '.env'), `API_URL=${apiUrl}\n`);
  return spawnSync(resolvePath('ios/configure-transport-security.sh'), {
    encoding: 'utf8',
    env: {
      PATH: `${rootDirectory}:${process.env.PATH}`,
      CONFIGURATION: configuration,
      SRCROOT: path.join(rootDirectory, 'ios'),
      TARGET_BUILD_DIR: 'build',
      INFOPLIST_PATH: 'Info.plist',
    },
  });
}

test('a Debug build allows HTTP on the local network', () => {
  expect(runBuildPhase('Debug', 'http://localhost:8000').stdout).toContain(
    'NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES build/Info.plist',
  );
});

test('a Release build with an https URL leaves Info.plist unchanged', () => {
  expect(runBuildPhase('Release', 'https://salon.example.com')).toMatchObject({
    status: 0,
    stdout: '',
  });
});

test('a Release build with an http URL fails', () => {
  expect(runBuildPhase('Release', 'http://localhost:8000')).toMatchObject({
    status: 1,
    stderr: 'error: a Release build requires an https:// API_URL in .env\n',
  });
});
