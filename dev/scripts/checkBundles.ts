import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import testLogins from '../testLogins.json';
import { REPOSITORY_ROOT } from './paths';

const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const FORBIDDEN_STRINGS = [
  testLogins.storeCode,
  testLogins.registerKey,
  ...Object.values(testLogins.accounts).map(account => account.name),
];

const HERMES_COMPILER = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}

function listForbiddenContent(bundleFile: string): string[] {
  const bundle = readFileSync(bundleFile, 'utf8');
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  const modulePaths = sourceMap.sources.map(source => path.relative(REPOSITORY_ROOT, source));
  return [
    ...modulePaths.filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    ...FORBIDDEN_STRINGS.filter(text => bundle.includes(text)),
  ];
}

/** Builds a release bundle the way the native build does, and returns what is wrong with it. */
function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);

  const { size } = statSync(bytecodeFile);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  const problems = listForbiddenContent(bundleFile).map(
    item => `The ${platform} bundle contains "${item}".`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return problems;
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'salonside-bundles-'));
try {
  const problems = ['ios', 'android'].flatMap(platform =>
    checkBundle(platform, temporaryDirectory),
  );
  problems.forEach(problem => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
