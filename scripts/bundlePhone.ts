/** Makes and checks both release bundles, as far as that goes without the native toolchains. */
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const OUTPUT = 'dist/phone';
const NOT_FOR_RELEASE =
  /^\/(dev|test|bench|server|src\/services\/device\/browser)\//;
const NATIVE_MARK = /\.podspec$|^expo-module\.config\.json$|^android$/;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function run(program: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

// Babel makes many short-lived objects, and is quicker with more room for them.
const runExpo = (tool: string, ...args: string[]) =>
  run(
    process.execPath,
    '--max-semi-space-size=128',
    `node_modules/expo/bin/${tool}`,
    ...args,
  );

function requireNone(problem: string, culprits: string[]) {
  if (culprits.length > 0) {
    throw new Error(`${problem}: ${culprits.join(', ')}`);
  }
}

/** Asks what settings.gradle and the Podfile ask. */
async function checkAutolinking(platform: Platform) {
  const ask = async (command: string, target: string) =>
    JSON.parse(
      await runExpo('autolinking', command, '--json', '--platform', target),
    );
  const community = await ask('react-native-config', platform);
  const expo = await ask('resolve', platform === 'ios' ? 'apple' : platform);
  const linked = [
    ...Object.keys(community.dependencies),
    ...expo.modules.map(
      (module: { packageName: string }) => module.packageName,
    ),
  ];
  const native = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(entry =>
        NATIVE_MARK.test(entry),
      ),
  );
  requireNone(
    `Not linked on ${platform}`,
    native.filter(name => !linked.includes(name)),
  );
  console.log(`${platform}: all ${native.length} native libraries autolink`);
}

/** The command of android/app/build.gradle and of the Xcode project's bundle phase. */
async function makeBundle(platform: Platform) {
  const bundle = `${OUTPUT}/${platform}/index.js`;
  mkdirSync(`${OUTPUT}/${platform}`, { recursive: true });
  await runExpo(
    'cli',
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolve('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    // The platforms run side by side, so each keeps to one core.
    ...['--max-workers', '1'],
    ...['--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', `${OUTPUT}/${platform}`],
    ...process.argv.slice(2),
  );
  return bundle;
}

function checkSources(bundle: string) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  // Without this, a map that spelt its paths another way would pass unread.
  if (!sources.includes('/index.js')) {
    throw new Error(`${bundle} does not start from index.js`);
  }
  requireNone(
    `${bundle} must not hold`,
    sources.filter(path => NOT_FOR_RELEASE.test(path)),
  );
}

async function compile(platform: Platform, bundle: string) {
  const bytecode = bundle.replace(/js$/, 'hbc');
  await run(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ...['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
  );
  const megabytes = (statSync(bytecode).size / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${bytecode}, ${megabytes} MB`);
}

async function bundlePhone(platform: Platform) {
  await checkAutolinking(platform);
  const bundle = await makeBundle(platform);
  checkSources(bundle);
  await compile(platform, bundle);
}

Promise.all(PLATFORMS.map(bundlePhone)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
