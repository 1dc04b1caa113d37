import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = 'generated/phone';

/** Gives what a program printed. Its complaints are shown only if it fails. */
export const execute = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

export const reactNative = (...args: string[]): string =>
  execute(process.execPath, require.resolve('react-native/cli.js'), ...args);
