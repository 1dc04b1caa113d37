import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { execute, OUTPUT, reactNative, type Platform } from './tools';

const BYTECODE_LIMIT = 3_700_000;
export const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];
/** All that a bundle may be made of. Anything else, such as dev/, pipeline/ or bench/, is tooling. */
const APP_FILES = /^(src\/|node_modules\/|(index\.js|app\.json|generated\/dataset\.json|__prelude__)$)/;
const BROWSER_LIBRARIES = /^node_modules\/(react-dom|react-native-web)\//;

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** What a bundle built here names as its hosts, whatever `.env` says. No name under .invalid can exist. */
export const ADDRESSES = {
  SAMBUNG_DATASET_URL: 'https://datasets.invalid/sambung',
  SAMBUNG_FEEDBACK_URL: 'https://feedback.invalid/',
};

export const bundlePath = (platform: Platform, kind = 'bundle') => `${OUTPUT}/${platform}.${kind}`;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

export interface Bundle {
  /** From the project's root. */
  sources: string[];
  bytecodeBytes: number;
}

/** Runs Metro and Hermes with the flags of a release build. */
export function buildBundle(platform: Platform): Bundle {
  const [script, sourceMap, bytecode] = ['bundle', 'map', 'hbc'].map(kind => bundlePath(platform, kind));
  mkdirSync(OUTPUT, { recursive: true });
  Object.assign(process.env, ADDRESSES);
  reactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--sourcemap-output', sourceMap],
  );
  const compiler = require.resolve(`hermes-compiler/hermesc/${COMPILERS[process.platform]}`);
  execute(compiler, '-w', '-emit-binary', ...HERMES_FLAGS, '-out', bytecode, script);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return {
    sources: sources.map(source => relative('.', source).replaceAll(sep, '/')),
    bytecodeBytes: statSync(bytecode).size,
  };
}

export function checkBundle({ sources, bytecodeBytes }: Bundle) {
  const strays = sources.filter(source => !APP_FILES.test(source) || BROWSER_LIBRARIES.test(source));
  if (strays.length > 0) {
    throw new Error(`The bundle holds files that are not the app's: ${strays.join(', ')}`);
  }
  if (bytecodeBytes > BYTECODE_LIMIT) {
    throw new Error(`The bytecode is ${megabytes(bytecodeBytes)}, over ${megabytes(BYTECODE_LIMIT)}.`);
  }
}
