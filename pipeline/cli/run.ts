import { existsSync } from 'node:fs';
import { SETTINGS_FILE } from '../paths';

/** Runs a command with the settings of `.env`, and turns a failure into one line and exit code 1. */
export async function run(command: () => void | Promise<void>) {
  try {
    if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
