import {chromium} from '@playwright/test';
import {existsSync} from 'node:fs';
import which from 'which';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const onPath = (name: string) => which.sync(name, {nothrow: true});

export const installedChromium = (): string | null | undefined =>
  process.env.CHROME_PATH ||
  [...NAMES.map(onPath), ...PLACES, chromium.executablePath()].find(
    path => path && existsSync(path),
  );

export function findChromium(): string {
  const path = installedChromium();
  if (!path) {
    throw new Error(
      'No Chrome or Chromium was found. Run `npm run set-up:browser`, or set CHROME_PATH to one.',
    );
  }
  return path;
}

/** Keeps the browser from calling its maker's hosts. */
export const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
];
