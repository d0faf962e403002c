import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/testing/build-first.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
