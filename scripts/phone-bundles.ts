// Where the phones' release bundles are kept, and the programs that compile and run them.
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {inApp} from './phone-project-files';

export const PLATFORMS = ['android', 'ios'] as const;

export const inBundles = (...parts: string[]): string =>
  inApp('build', 'phones', ...parts);

const {resolve} = createRequire(import.meta.url);

export const inPackage = (name: string, ...parts: string[]): string =>
  join(dirname(resolve(`${name}/package.json`)), ...parts);

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const forThisSystem = HERMES_FOLDERS[process.platform] ?? 'linux64-bin';

/** The compiler of the Hermes that ships in the app. */
export const hermesCompiler = (): string =>
  inPackage('hermes-compiler', 'hermesc', forThisSystem, 'hermesc');

/** The last VM that Hermes's makers put on npm. It is older, so it runs source, not that bytecode. */
export const hermesVm = (): string =>
  inPackage('hermes-engine-cli', forThisSystem, 'hermes');
