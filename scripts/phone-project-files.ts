// Reads the phone projects for the tests that stand in for a native build.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const APP_ID = 'kz.boxingclub.app';

export const inApp = (...parts: string[]): string =>
  join(fileURLToPath(new URL('../app', import.meta.url)), ...parts);

export const appText = (...parts: string[]): string =>
  readFileSync(inApp(...parts), 'utf8');

/** The first group of each match. */
export const captured = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]!);

export const missingPaths = (folder: string, paths: string[]): string[] =>
  paths.filter(path => !existsSync(inApp(folder, path)));

export const filesUnder = (folder: string, pattern: RegExp): string[] =>
  readdirSync(inApp(folder), {recursive: true, encoding: 'utf8'})
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));

/** All of the device layer that runs on a phone, as one text. */
export const deviceCode = (): string =>
  filesUnder('src/device', /(?<!\.web|\.test)\.tsx?$/)
    .map(file => appText(file))
    .join('\n');

export const pageColors = (): string[] => {
  const {light, dark} = JSON.parse(appText('src/constants/palette.json'));
  return [light.page, dark.page];
};
