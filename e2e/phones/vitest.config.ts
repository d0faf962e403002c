import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/phones/*.run.ts'],
    globalSetup: 'server/testing/build-first.ts',
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 30_000}},
  },
});
