// Builds and checks both release bundles, with no Android SDK or Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  forbiddenSources,
  unlinkedLibraries,
  type LinkConfig,
  type PhonePlatform,
} from './releaseChecks';

const root = join(__dirname, '..');
const platforms: PhonePlatform[] = ['android', 'ios'];
const reactNative = dirname(require.resolve('react-native/package.json'));
const cli = join(reactNative, 'cli.js');

function hermescPath() {
  const compiler = require.resolve('hermes-compiler/package.json', { paths: [reactNative] });
  const binaries: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  return join(dirname(compiler), 'hermesc', binaries[process.platform] ?? 'linux64-bin/hermesc');
}

function refuseAny(offenders: readonly string[], problem: string) {
  if (offenders.length > 0) {
    throw new Error([problem, ...offenders].join('\n  '));
  }
}

function checkAutolinking() {
  const packages = Object.keys(require('../package.json').dependencies);
  const project: LinkConfig = require('../react-native.config.js');
  const autolinked: LinkConfig = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], { cwd: root, encoding: 'utf8' }),
  );
  for (const platform of platforms) {
    refuseAny(
      unlinkedLibraries({ root, packages, platform, project, autolinked }),
      `Autolinking misses these libraries on ${platform}:`,
    );
  }
}

function buildBundle(platform: PhonePlatform) {
  const bundle = `build/${platform}.bundle`;
  const sourceMap = `${bundle}.map`;
  const bytecode = `build/${platform}.hbc`;
  const run = (program: string, args: string[]) =>
    execFileSync(program, args, { cwd: root, stdio: 'inherit' });
  const size = (file: string) => `${(statSync(join(root, file)).size / 1e6).toFixed(1)} MB`;

  run(process.execPath, [
    cli,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  const { sources } = JSON.parse(readFileSync(join(root, sourceMap), 'utf8'));
  refuseAny(forbiddenSources(root, sources), `${bundle} holds development or server code:`);
  run(hermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  console.log(`${bundle}: ${size(bundle)}, and ${size(bytecode)} as Hermes bytecode`);
}

try {
  mkdirSync(join(root, 'build'), { recursive: true });
  checkAutolinking();
  platforms.forEach(buildBundle);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
