import { checkBundle } from '../bundle';

const sources = ['index.js', 'src/app/App.tsx', 'generated/dataset.json', 'node_modules/react/index.js'];

test("a bundle of the app's own files passes at the limit, and fails over it", () => {
  expect(() => checkBundle({ sources, bytecodeBytes: 3_700_000 })).not.toThrow();
  expect(() => checkBundle({ sources, bytecodeBytes: 3_710_000 })).toThrow('3.71 MB, over 3.70 MB');
});

test.each([
  'dev/standIns/index.ts',
  'pipeline/paths.ts',
  'data/stations.ts',
  'bench/node_modules/minotor/index.js',
  'node_modules/react-native-web/dist/index.js',
])('a bundle with %s in it fails', stray => {
  expect(() => checkBundle({ sources: [...sources, stray], bytecodeBytes: 0 })).toThrow(stray);
});
