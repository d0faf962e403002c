import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {findChromium} from './e2e/testing/chromium';

// The workers launch it.
process.env.CHROME_PATH = findChromium();

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'app', testMatch: '*.spec.ts'},
    {name: 'pictures', testMatch: 'pictures.ts'},
    {name: 'photos', testMatch: 'hard-photos.ts'},
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    permissions: ['camera'],
    // A worker would hide requests from `page.route`. Its own tests allow it.
    serviceWorkers: 'block',
    // Far from the club's own zone, so that any use of it shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
