import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { dependencies } from '../../package.json';
import { execute, OUTPUT, reactNative, type Platform } from './tools';

interface Autolinking {
  project: Partial<Record<Platform, object>>;
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

const nativeLibraries = Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));

/** Gives the libraries that were linked. */
export function checkAutolinking(platform: Platform): string[] {
  const found: Autolinking = JSON.parse(reactNative('config', '--platform', platform));
  if (!found.project[platform]) throw new Error(`React Native finds no project in ${platform}/.`);
  const unlinked = nativeLibraries.filter(name => !found.dependencies[name]?.platforms[platform]);
  if (unlinked.length > 0) throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  return nativeLibraries;
}

/** Gives the specs that code was written for. */
export function checkCodegen(platform: Platform): string[] {
  const folder = `${OUTPUT}/codegen-${platform}`;
  // `react-native codegen` runs the same code, but cannot be kept from writing into node_modules.
  execute(
    process.execPath,
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    ...['--path', process.cwd(), '--targetPlatform', platform, '--outputPath', folder, '--forceOutputPath'],
  );
  const written = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file => basename(file));
  const specs = nativeLibraries.flatMap<string>(
    name => JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).codegenConfig?.name ?? [],
  );
  const missing = specs.filter(spec => !written.includes(`${spec}.h`));
  if (missing.length > 0) throw new Error(`Codegen wrote nothing on ${platform} for: ${missing.join(', ')}`);
  return specs;
}
