import { mkdirSync, rmSync } from 'node:fs';
import { checkOnPhones } from '../dev/phone/check';
import { run } from '../pipeline/cli/run';
import { buildBundle, checkBundle, megabytes } from './phone/bundle';
import { checkAutolinking, checkCodegen } from './phone/linking';
import { OUTPUT, PLATFORMS } from './phone/tools';

run(async () => {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });
  for (const platform of PLATFORMS) {
    console.log(`${platform}: ${checkAutolinking(platform).length} libraries linked`);
    console.log(`${platform}: codegen wrote ${checkCodegen(platform).length} specs`);
    const bundle = buildBundle(platform);
    console.log(
      `${platform}: ${bundle.sources.length} modules, ${megabytes(bundle.bytecodeBytes)} of bytecode`,
    );
    checkBundle(bundle);
    await checkOnPhones(platform);
  }
});
