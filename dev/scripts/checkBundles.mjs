// Compiles each platform's release bundle to Hermes bytecode, and checks its size and sources.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {relative} from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const MAX_BYTECODE_MEGABYTES = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|test)\//;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // These are the options of React Native's Gradle plugin.
  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ];
  const hermesOptions = ['-w', '-O', '-output-source-map', '-emit-binary', '-out', bytecodePath];
  execFileSync(
    'react-native',
    ['bundle', `--max-workers=${availableParallelism()}`, ...bundleOptions],
    {stdio: 'inherit'},
  );
  execFileSync(HERMES_PATH, [...hermesOptions, bundlePath], {stdio: 'inherit'});

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    megabytes: statSync(bytecodePath).size / 1e6,
    sourcePaths: sources.map(source => relative('.', source)),
  };
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
  const {megabytes, sourcePaths} = buildBundle(platform);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);

  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${platform}: the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
  for (const path of sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))) {
    reportFailure(`${platform}: the release bundle contains ${path}`);
  }
}
