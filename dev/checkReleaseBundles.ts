/** Builds and compiles both release bundles, and fails if one contains development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const REACT_NATIVE_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\//;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  buildBundle(platform, bundlePath, sourceMapPath);
  const modulePaths = readModulePaths(sourceMapPath);
  const forbiddenPaths = modulePaths.filter(file => FORBIDDEN_MODULE_PATTERN.test(file));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);
  }

  runCommand(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${sizeMb} MB of Hermes bytecode`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'classmark-bundles-'));
try {
  checkBundle('android', temporaryDirectory);
  checkBundle('ios', temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
