import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { describeWithRecords } from '../../dev/testing/recorded';
import { scratchFolder } from '../../dev/testing/scratch';
import { RECORDED_FEED } from '../../pipeline/paths';

const ADDRESSES = 'SAMBUNG_DATASET_URL=https://data.test/live\nSAMBUNG_FEEDBACK_URL=https://feedback.test\n';

/** A copy of the project with no feed in reach, and with these files added. */
function cloneWith(files) {
  const root = join(scratchFolder(), 'a clone');
  for (const name of [
    'data',
    'pipeline',
    'scripts',
    'src',
    'ios/scripts',
    'babel.config.js',
    'package.json',
  ]) {
    cpSync(name, join(root, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  mkdirSync(join(root, 'generated'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(root, name), text);
  return root;
}

const start = ([program, ...args], cwd, env) =>
  spawnSync(program, args, { cwd, env: { PATH: process.env.PATH, ...env }, encoding: 'utf8' });

const asGradle = (root, env) => start(['node', '--import', 'tsx', 'scripts/guardRelease.ts'], root, env);

function asXcode(root, CONFIGURATION) {
  const ios = join(root, 'ios');
  return start([join(ios, 'scripts/build-dataset.sh')], ios, {
    CONFIGURATION,
    SRCROOT: ios,
    PODFILE_DIR: ios,
    REACT_NATIVE_PATH: join(root, 'node_modules/react-native'),
  });
}

const verdict = ({ status, stderr }) => ({
  status,
  faults: [...stderr.matchAll(/^error: .*?(estimated|SAMBUNG_\w+_URL)/gm)].map(match => match[1]),
});

test.each([
  ['Gradle', asGradle],
  ['Xcode', root => asXcode(root, 'Release')],
])('a release of a fresh clone from %s stops, and names every fault', (_, build) => {
  expect(verdict(build(cloneWith({})))).toEqual({
    status: 1,
    faults: ['estimated', 'SAMBUNG_DATASET_URL', 'SAMBUNG_FEEDBACK_URL'],
  });
});

test('a debug build from Xcode gets its dataset, estimated or not', () => {
  const root = cloneWith({});
  expect(verdict(asXcode(root, 'Debug'))).toEqual({ status: 0, faults: [] });
  expect(existsSync(join(root, 'generated/dataset.json'))).toBe(true);
});

test('exact times left over from an earlier build do not count', () => {
  const root = cloneWith({ '.env': ADDRESSES, 'generated/dataset.json': '{"estimated":false}' });
  expect(verdict(asGradle(root))).toEqual({ status: 1, faults: ['estimated'] });
});

test('the addresses judged are those that would be bundled, wherever they are set', () => {
  const root = cloneWith({ '.env': ADDRESSES, '.env.production': 'SAMBUNG_DATASET_URL=http://data.test' });
  expect(verdict(asGradle(root, { SAMBUNG_FEEDBACK_URL: 'feedback.test' })).faults).toEqual([
    'estimated',
    'SAMBUNG_DATASET_URL',
    'SAMBUNG_FEEDBACK_URL',
  ]);
});

test("a broken feed stops the release with the builder's message", () => {
  const { status, stderr } = asGradle(cloneWith({ '.env': `${ADDRESSES}SAMBUNG_GTFS=mislaid` }));
  expect(status).toBe(1);
  expect(stderr).toContain('mislaid');
});

describeWithRecords('with exact times and both addresses', () => {
  test('the release goes ahead', () => {
    const result = asGradle(cloneWith({ '.env': ADDRESSES }), { SAMBUNG_GTFS: RECORDED_FEED });
    expect(verdict(result)).toEqual({ status: 0, faults: [] });
    expect(result.stdout).toContain('Exact times');
  });
});
