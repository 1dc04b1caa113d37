import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE = join(__dirname, '../..');
const read = path => readFileSync(join(SOURCE, path), 'utf8');

test('records.ts runs every module that keeps a record', () => {
  const keepers = readdirSync(SOURCE, { recursive: true })
    .filter(
      path => /\.tsx?$/.test(path) && !path.includes('__tests__') && read(path).includes('= storedStore'),
    )
    .map(path => `import '../${path.replace(/\.tsx?$/, '')}';`);
  expect(
    read('app/records.ts')
      .match(/^import .*/gm)
      .sort(),
  ).toEqual(keepers.sort());
});
