import { spawnSync } from 'node:child_process';
import { releaseFaults } from './phone/releaseFaults';

// Gradle and Xcode run this before they bundle a release. They know where Node is, but not always npm.
// It leaves .env unloaded: in the environment, its addresses would hide those that Metro is about to read.
const builder = spawnSync(process.execPath, ['--import', 'tsx', 'pipeline/cli/dataset.ts'], {
  stdio: 'inherit',
});
const faults = builder.status === 0 ? releaseFaults() : ['Its dataset did not build, for the reason above.'];

// Xcode lists a line that starts with "error:" among the build's issues.
for (const fault of faults) console.error(`error: Sambung cannot be released. ${fault}`);
process.exitCode = faults.length > 0 ? 1 : 0;
